export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function clickButton(scope, name) {
  return getButton(scope, name).click();
}

export async function clickButtons(scope, ...names) {
  for (const name of names) await clickButton(scope, name);
}
