import type { Printer } from '../../../src/services/printer';

/** Keeps each document's HTML. A thumbnail is the Base64 of its photo's URI. */
export function createPrinter() {
  const htmlByUri = new Map<string, string>();
  const sharedDocuments: { uri: string; html: string | undefined }[] = [];
  const printer: Printer = {
    readFont: async () => btoa('font'),
    createThumbnail: async (uri) => btoa(uri),
    async createPdf(html, cachePath) {
      const uri = `file:///cache/${cachePath}`;
      htmlByUri.set(uri, html);
      return uri;
    },
    async sharePdf(uri) {
      sharedDocuments.push({ uri, html: htmlByUri.get(uri) });
    },
  };
  return Object.assign(printer, { htmlByUri, sharedDocuments });
}
