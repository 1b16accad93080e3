/** Stands in for `pickFile` with a file input. */
export function pickBrowserFile() {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const [file] = input.files;
      resolve({ name: file.name, size: file.size, readText: () => file.text() });
    });
    input.click();
  });
}
