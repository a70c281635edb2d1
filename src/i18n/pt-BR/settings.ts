import type * as english from '../en/settings';

export const settings: typeof english.settings = {
  title: 'Ajustes',
  version: 'Candeia {{version}}',
  language: 'Idioma',
  theme: 'Tema',
  sections: { account: 'Conta', app: 'Aplicativo', privacy: 'Privacidade' },
  languages: { system: 'O do celular', en: 'English', 'pt-BR': 'Português (Brasil)' },
  themes: { system: 'O do celular', light: 'Claro', dark: 'Escuro' },
  profile: {
    title: 'Perfil',
    saved: 'Perfil salvo',
    addName: 'Informe seu nome',
    addNameHint: 'Para que as outras famílias reconheçam você',
  },
  password: {
    title: 'Alterar senha',
    current: 'Senha atual',
    new: 'Nova senha',
    otherDevices: 'Seus outros aparelhos serão desconectados.',
    saved: 'Senha alterada',
  },
  sync: {
    title: 'Sincronização',
    now: 'Sincronizar agora',
    running: 'Sincronizando…',
    complete: 'Tudo em dia · {{time}}',
    unsent_one: '{{count}} alteração aguardando envio',
    unsent_other: '{{count}} alterações aguardando envio',
  },
  notifications: {
    title: 'Notificações',
    explanation:
      'As notificações aparecem dentro do Candeia. Respostas do suporte e decisões das villas também chegam por e-mail, a menos que você as desative aqui.',
    types: {
      like: 'Curtidas',
      comment: 'Comentários',
      reply: 'Respostas nos grupos',
      message: 'Mensagens',
      villa: 'Villas',
      support: 'Suporte',
      achievement: 'Conquistas',
    },
  },
  location: {
    title: 'Localização',
    purpose: 'Só para achar villas',
    granted: 'Permitida',
    denied: 'Desativada',
    undetermined: 'Não pedida',
  },
  deletion: {
    title: 'Pedir exclusão dos dados',
    screenTitle: 'Exclusão de dados',
    explanation:
      'A equipe da editora excluirá sua conta em até 30 dias. Você pode cancelar enquanto isso não acontece. Depois, nada pode ser recuperado.',
    listTitle: 'O que é excluído',
    data: {
      account: 'Sua conta, perfil e acesso à biblioteca',
      records: 'Crianças, registros, fotos e planejamento',
      community: 'Publicações, comentários, curtidas, mensagens e villas',
      history: 'Histórico do assistente, chamados e notificações',
    },
    advice:
      'Para guardar seus registros, exporte-os em PDF antes. Se você coordena uma villa, ela será encerrada.',
    confirmation: 'Digite DELETE para confirmar',
    submit: 'Pedir exclusão',
    requested: 'Seu pedido foi enviado',
    pendingTitle: 'Exclusão solicitada',
    pendingMessage: 'Sua conta será excluída até {{date}}.',
    cancel: 'Cancelar o pedido',
    cancelled: 'Sua conta não será excluída',
  },
};

export const settingsErrors: typeof english.settingsErrors = {
  wrong_password: 'Esta não é a sua senha atual.',
  confirmation_mismatch: 'Digite DELETE em letras maiúsculas.',
};
