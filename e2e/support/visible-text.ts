/** `getByText` also matches hidden tabs, which stay mounted. */
export function getVisibleText(scope, text, options = {}) {
  return scope.getByText(text, options).filter({ visible: true });
}
