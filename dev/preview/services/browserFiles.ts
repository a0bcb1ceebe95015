import type {Files, PickedFile, TextFile} from '../../../src/services/Files';

function convertToPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    appendToFormData: (formData, fieldName) => formData.append(fieldName, file),
  };
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? convertToPickedFile(file) : null);
    };
    input.click();
  });
}

async function saveFile({name, mimeType, content}: TextFile): Promise<boolean> {
  const anchor = document.createElement('a');
  anchor.download = name;
  anchor.href = URL.createObjectURL(new Blob([content], {type: mimeType}));
  anchor.click();
  URL.revokeObjectURL(anchor.href);
  return true;
}

export const browserFiles: Files = {pickFile, saveFile};
