import dayjs, {type Dayjs} from 'dayjs';

import type {CodeRequest} from './codeRequestSlice';

const RESEND_DELAY_SECONDS = 60;
const CODE_LIFETIME_MINUTES = 10;

export function getResendTime({sentAtMs}: CodeRequest): Dayjs {
  return dayjs(sentAtMs).add(RESEND_DELAY_SECONDS, 'second');
}

export function isCodeExpired({sentAtMs}: CodeRequest): boolean {
  return dayjs().diff(sentAtMs, 'minute') >= CODE_LIFETIME_MINUTES;
}
