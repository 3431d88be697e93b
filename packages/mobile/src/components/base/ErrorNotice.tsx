// Explains a failed action in the owner's words. Renders nothing without an error.

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { getUserMessage } from '../../helpers/errorMessages';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Notice } from './Notice';

interface ErrorNoticeProps {
  error: Error | null;
}

export function ErrorNotice({ error }: ErrorNoticeProps): ReactElement | null {
  const message = error ? getUserMessage(error) : undefined;
  useAnnouncement(message);
  return message === undefined ? null : (
    <Notice icon={CircleAlert} tone="warning" message={message} />
  );
}
