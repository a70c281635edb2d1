import type * as english from '../en/pdfExport';

export const pdfExport: typeof english.pdfExport = {};

export const pdfExportErrors: typeof english.pdfExportErrors = {};
