export const pdfExport = {
  title: 'Export PDF',
  shortTitle: 'PDF',
  preview: 'Preview',
  share: 'Share or save PDF',
  sharePart: 'Share or save part {{number}}',
  quarters: {
    first: '1st quarter',
    second: '2nd quarter',
    third: '3rd quarter',
    fourth: '4th quarter',
  },
  empty: {
    title: 'No records in this period',
    message: 'Choose another period or another child.',
    showYear: 'Show school year {{year}}',
  },
  part: 'Part {{number}} of {{total}}',
  partsMessage: 'A PDF holds up to {{limit}} records, so this period comes in {{total}} parts.',
  progress: { photos: 'Preparing photos, {{done}} of {{total}}', pages: 'Laying out the pages' },
  missingPhotos: {
    title: 'Share without every photo?',
    confirm: 'Share anyway',
    message_one:
      '{{count}} photo is not on this phone and will be a blank frame. Connect to include it.',
    message_other:
      '{{count}} photos are not on this phone and will be blank frames. Connect to include them.',
  },
  document: {
    title: 'Learning record',
    bySubject: 'Records by subject',
    subjects_one: 'subject',
    subjects_other: 'subjects',
    missingPhoto: 'Photo not available',
  },
};

export const pdfExportErrors = {
  pdf_failed: 'We couldn’t create the PDF. Try again, or choose a shorter period.',
};
