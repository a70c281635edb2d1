import type * as english from '../en/sync';

export const sync: typeof english.sync = {
  title: 'Alterações a revisar',
  pending: 'Aguardando envio',
  failed: 'Não enviado',
  review: 'Revisar',
  offline: 'As alterações ficam salvas neste celular',
  offlinePending_one: '{{count}} alteração aguarda envio',
  offlinePending_other: '{{count}} alterações aguardam envio',
  retrying_one: '{{count}} alteração está salva neste celular. Vamos continuar tentando enviá-la.',
  retrying_other:
    '{{count}} alterações estão salvas neste celular. Vamos continuar tentando enviá-las.',
  needsAttention_one: '{{count}} alteração precisa da sua atenção',
  needsAttention_other: '{{count}} alterações precisam da sua atenção',
  empty: { title: 'Nada a revisar', message: 'Nenhuma alteração precisa da sua atenção.' },
  collections: {
    children: 'Criança',
    units: 'Unidade',
    lessons: 'Lição',
    planItems: 'Item planejado',
    records: 'Registro',
    nonSchoolPeriods: 'Dias de folga',
  },
  causes: {
    childDeleted:
      'Pertence a uma criança que foi excluída em outro celular. Seu texto continua aqui.',
    deleted: 'Foi excluído em outro celular antes de esta alteração chegar.',
    photo: 'Não foi possível enviar a foto. Troque ou remova a foto.',
    invalid: 'Algum dado não foi aceito.',
    other: 'O envio não foi aceito.',
  },
  fixes: {
    childDeleted: 'Escolher criança',
    deleted: 'Salvar como novo',
    photo: 'Corrigir a foto',
    invalid: 'Corrigir',
    other: 'Corrigir',
  },
  discard: {
    action: 'Descartar',
    title: 'Descartar a alteração em “{{name}}”?',
    message: 'Esta alteração só existe neste celular e será perdida.',
    dependantsMessage_one:
      'Ela será perdida, junto com {{count}} alteração que depende dela: {{names}}.',
    dependantsMessage_other:
      'Ela será perdida, junto com {{count}} alterações que dependem dela, entre elas: {{names}}.',
  },
};
