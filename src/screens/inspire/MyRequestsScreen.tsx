export function MyRequestsScreen() {
  return null;
}
