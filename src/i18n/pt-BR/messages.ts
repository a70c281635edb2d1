import type * as english from '../en/messages';

export const messages: typeof english.messages = {
  title: 'Mensagens',
  prompt: 'Mensagem',
  sending: 'Enviando…',
  waiting: 'Aguardando conexão',
  notSent: 'Não enviada',
  failed: 'Não enviada. Toque para ver opções.',
  deleteUnsent: 'Excluir mensagem',
  deleted: 'Mensagem excluída',
  ownPreview: 'Você: {{text}}',
  viewProfile: 'Ver perfil',
  reportHint: 'Para denunciar uma mensagem, toque nela antes de bloquear.',
  offline: 'As mensagens serão enviadas quando a conexão voltar',
  empty: {
    title: 'Nenhuma conversa ainda',
    message: 'Toque no nome de alguém e depois em Mensagem para conversar em particular.',
    action: 'Ver o mural',
  },
  start: {
    title: 'Diga olá',
    message: 'Só vocês podem ler esta conversa, a menos que uma mensagem seja denunciada.',
  },
};

export const messagesErrors: typeof english.messagesErrors = {
  id_taken: 'Não foi possível enviar. Escreva de novo.',
};
