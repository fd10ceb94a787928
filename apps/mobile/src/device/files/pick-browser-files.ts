type FileInputAttributes = Partial<Record<'accept' | 'multiple' | 'capture', string>>;

/** Opens the browser's file chooser. Resolves to an empty array when the user cancels. */
export function pickBrowserFiles(attributes: FileInputAttributes): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  for (const [name, value] of Object.entries(attributes)) input.setAttribute(name, value);
  // Safari fires no `change` event on a detached input.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    input.click();
  });
}
