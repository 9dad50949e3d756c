export function CollectionPassScreen() {
  return null;
}
