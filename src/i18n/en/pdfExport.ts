export const pdfExport = {};

export const pdfExportErrors = {};
