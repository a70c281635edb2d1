import type * as english from '../en/assistant';

export const assistant: typeof english.assistant = {
  title: 'Assistente',
  open: 'Abrir assistente',
  draftWithAssistant: 'Escrever com o assistente',
  typing: 'O assistente está escrevendo',
  sources: 'Da sua biblioteca',
  anyChild: 'a gente',
  offline: 'O assistente precisa de internet. Seu texto fica guardado',
  limitMessage: 'O assistente volta amanhã. Seu texto fica guardado',
  remainingRequests_one: 'Resta {{count}} pedido hoje',
  remainingRequests_other: 'Restam {{count}} pedidos hoje',
  record: {
    mode: 'Registro',
    placeholder: 'Conte como foi o dia…',
    welcomeTitle: 'Como foi o dia?',
    welcomeMessage: 'Conte como numa conversa, e receba um registro pronto para revisar e salvar.',
    prompts: {
      first: 'Hoje {{name}} leu…',
      second: 'Hoje {{name}} treinou…',
      third: 'Ontem {{name}} fez…',
    },
  },
  question: {
    mode: 'Pergunta',
    placeholder: 'Pergunte sobre ensino…',
    welcomeTitle: 'O que você quer saber?',
    welcomeMessage:
      'As respostas vêm da sua biblioteca e do método em casa, com as lições para ler.',
    prompts: {
      first: 'Quanto deve durar uma lição?',
      second: 'Como ensinar frações?',
      third: 'O que é narração?',
    },
  },
  draft: {
    label: 'Rascunho',
    saved: 'Salvo',
    editAndSave: 'Editar e salvar',
    use: 'Usar este rascunho',
    openRecord: 'Abrir registro',
    filled: 'Rascunho inserido. Revise e salve',
  },
  clear: {
    action: 'Limpar conversa',
    title: 'Limpar esta conversa?',
    message: 'As mensagens e os rascunhos não salvos serão apagados. Seus registros ficam.',
    confirm: 'Limpar',
    done: 'Conversa apagada',
  },
};

export const assistantErrors: typeof english.assistantErrors = {
  daily_limit_reached: 'Limite diário atingido',
  assistant_timeout: 'O assistente demorou demais. Este pedido não foi contado.',
  assistant_unavailable: 'O assistente está indisponível no momento. Este pedido não foi contado.',
};
