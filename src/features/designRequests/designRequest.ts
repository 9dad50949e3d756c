import type {DesignRequest, DesignRequestInput, DesignRequestStatus} from '@/services/generatedApi';

export function isAwaitingReply(status: DesignRequestStatus): status is 'sent' | 'in_review' {
  return status === 'sent' || status === 'in_review';
}

/** A reused Idempotency-Key returns the first request, which may predate changes to `input`. */
export function matchesDesignRequestInput(
  request: DesignRequest,
  input: DesignRequestInput,
): boolean {
  const fieldNames = Object.keys(input) as (keyof DesignRequestInput)[];
  return fieldNames.every(name => request[name] === input[name]);
}

export function moveRequestToFront(
  requests: DesignRequest[],
  requestId: string | undefined,
): DesignRequest[] {
  return [
    ...requests.filter(({id}) => id === requestId),
    ...requests.filter(({id}) => id !== requestId),
  ];
}
