import type * as english from '../en/support';

export const support: typeof english.support = {
  title: 'Suporte',
  new: 'Falar com o suporte',
  sendAsNew: 'Enviar sua resposta em um novo chamado',
  topic: 'Assunto',
  message: 'Como podemos ajudar?',
  messageHint:
    'A versão do aplicativo e o número de alterações não enviadas vão junto com a mensagem.',
  send: 'Enviar mensagem',
  sent: 'Mensagem enviada. Responderemos por aqui.',
  reply: 'Escreva uma resposta…',
  team: 'Suporte Candeia',
  topics: {
    account: 'Conta',
    plan: 'Assinatura',
    materials: 'Materiais',
    app_problem: 'Problema no app',
    other: 'Outro',
  },
  statuses: { open: 'Aberto', answered: 'Respondido', closed: 'Encerrado' },
  empty: {
    title: 'Estamos aqui para ajudar',
    message:
      'Fale com a equipe da editora sobre sua conta, a assinatura, os materiais ou o aplicativo.',
  },
  close: {
    action: 'Encerrar',
    title: 'Encerrar este chamado?',
    message: 'Ele ainda poderá ser lido, mas ninguém poderá responder.',
    confirm: 'Sim, encerrar',
    done: 'Chamado encerrado',
  },
};

export const supportErrors: typeof english.supportErrors = {
  topic_required: 'Escolha um assunto.',
  ticket_closed: 'Este chamado está encerrado.',
  ticket_changed: 'Chegou uma nova mensagem enquanto você escrevia. Leia e envie de novo.',
};
