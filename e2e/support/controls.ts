export function tapButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** Presses the card or row whose title is `title`. */
export function openCard(page, title) {
  return page
    .getByRole('button')
    .filter({ has: page.getByText(title, { exact: true }) })
    .click();
}

/** Types into a field and presses the keyboard's Done key. */
export async function enterValue(scope, label, text) {
  const field = scope.getByRole('textbox', { name: label, exact: true });
  await field.fill(text);
  await field.press('Enter');
}
