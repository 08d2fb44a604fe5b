import type { SharedFile } from '@/services/device/shareFile';

export function downloadFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}
