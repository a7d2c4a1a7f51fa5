import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faCloudArrowDown } from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';

const WARNING_COLORS = { color: 'warningText', backgroundColor: 'warningBackground' };

/** The icon and color tokens for each status of `selectSyncSummary`. */
export const SYNC_APPEARANCES = {
  failed: { icon: faTriangleExclamation, color: 'danger', backgroundColor: 'dangerBackground' },
  offline: { icon: faCloudArrowUp, ...WARNING_COLORS },
  sending: { icon: faCloudArrowUp, ...WARNING_COLORS },
  receiving: { icon: faCloudArrowDown, ...WARNING_COLORS },
  synced: { icon: faCheck, color: 'faster' },
};
