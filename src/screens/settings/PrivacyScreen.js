import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { faUsers } from '@fortawesome/free-solid-svg-icons/faUsers';
import { faWarehouse } from '@fortawesome/free-solid-svg-icons/faWarehouse';

import RowGroup from '../../components/cards/RowGroup';
import DeletionSummary from '../../components/settings/DeletionSummary';
import ExplanationRow from '../../components/settings/ExplanationRow';
import SettingsPage from '../../components/settings/SettingsPage';
import SectionHeading from '../../components/ui/SectionHeading';

const PrivacyScreen = () => (
  <SettingsPage title="Privacy" hasSyncBanner={false}>
    <SectionHeading title="What Rostrum stores" />
    <RowGroup>
      <ExplanationRow
        icon={faUser}
        title="Your account"
        text="Your name, e-mail address and settings, a hash of your password, and a notification token for each phone."
      />
      <ExplanationRow
        icon={faWarehouse}
        title="Your records"
        text="Cars, logs, setups, races, laps, gear and photos. No other driver can see them. Photos are saved without their location."
      />
      <ExplanationRow
        icon={faUsers}
        title="Your clubs"
        text="Members see your name, your role and what you post, never your e-mail address."
      />
    </RowGroup>
    <SectionHeading title="How it's protected" />
    <RowGroup>
      <ExplanationRow
        icon={faLock}
        title="Encrypted in transit"
        text="Everything between your phone and the server is encrypted."
      />
      <ExplanationRow
        icon={faEyeSlash}
        title="No ads, no tracking"
        text="There are no analytics. The server uses your IP address to limit password guessing."
      />
    </RowGroup>
    <SectionHeading title="If you delete your account" />
    <DeletionSummary />
  </SettingsPage>
);

export default PrivacyScreen;
