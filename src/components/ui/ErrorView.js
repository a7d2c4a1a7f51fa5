import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';

import EmptyView from './EmptyView';

const ErrorView = ({ title, message, onRetry, secondaryAction }) => (
  <EmptyView
    icon={faTriangleExclamation}
    title={title}
    message={message}
    action={{ label: 'Retry', icon: faRotateRight, onPress: onRetry }}
    secondaryAction={secondaryAction}
  />
);

export default ErrorView;
