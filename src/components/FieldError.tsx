import {useAnnouncement} from '@/hooks/useAnnouncement';

import {AppText} from './AppText';

export function FieldError({message}: {message: string | undefined}) {
  useAnnouncement(message);
  return message ? (
    <AppText role="alert" variant="chip" color="error">
      {message}
    </AppText>
  ) : null;
}
