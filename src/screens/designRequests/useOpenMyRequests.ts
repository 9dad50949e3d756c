import {useOpenInAccountTab} from '@/hooks/useOpenInAccountTab';

/** Returns a function that opens My requests, or goes back to it if it is in the stack. */
export function useOpenMyRequests(): (params?: {requestId: string}) => void {
  const openInAccountTab = useOpenInAccountTab();
  return params => openInAccountTab({screen: 'MyRequests', params, pop: true});
}
