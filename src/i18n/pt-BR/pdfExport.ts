import type * as english from '../en/pdfExport';

export const pdfExport: typeof english.pdfExport = {
  title: 'Exportar PDF',
  shortTitle: 'PDF',
  preview: 'Prévia',
  share: 'Compartilhar ou salvar PDF',
  sharePart: 'Compartilhar a parte {{number}}',
  quarters: {
    first: '1º trimestre',
    second: '2º trimestre',
    third: '3º trimestre',
    fourth: '4º trimestre',
  },
  empty: {
    title: 'Nenhum registro neste período',
    message: 'Escolha outro período ou outra criança.',
    showYear: 'Ver o ano letivo {{year}}',
  },
  part: 'Parte {{number}} de {{total}}',
  partsMessage:
    'Cabem até {{limit}} registros em um PDF, então este período sai em {{total}} partes.',
  progress: { photos: 'Preparando as fotos, {{done}} de {{total}}', pages: 'Montando as páginas' },
  missingPhotos: {
    title: 'Compartilhar sem todas as fotos?',
    confirm: 'Compartilhar assim mesmo',
    message_one: '{{count}} foto não está neste celular e sairá em branco sem conexão.',
    message_other: '{{count}} fotos não estão neste celular e sairão em branco sem conexão.',
  },
  document: {
    title: 'Registro de aprendizagem',
    bySubject: 'Registros por matéria',
    subjects_one: 'matéria',
    subjects_other: 'matérias',
    missingPhoto: 'Foto indisponível',
  },
};

export const pdfExportErrors: typeof english.pdfExportErrors = {
  pdf_failed: 'Não foi possível criar o PDF. Tente de novo ou escolha um período menor.',
};
