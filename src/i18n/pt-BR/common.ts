import type * as english from '../en/common';

export const common: typeof english.common = {
  appName: 'Candeia',
  back: 'Voltar',
  cancel: 'Cancelar',
  choose: 'Escolher',
  clearSearch: 'Limpar busca',
  close: 'Fechar',
  delete: 'Excluir',
  done: 'Concluir',
  edit: 'Editar',
  save: 'Salvar',
  send: 'Enviar',
  undo: 'Desfazer',
  seeAll: 'Ver tudo',
  moreOptions: 'Mais opções',
  showText: 'Mostrar caracteres',
  hideText: 'Ocultar caracteres',
  today: 'Hoje',
  yesterday: 'Ontem',
  tomorrow: 'Amanhã',
  loading: 'Carregando',
  tabPosition: 'aba, {{number}} de {{total}}',
  loadMore: 'Carregar mais',
  loadFailed: 'Não foi possível carregar',
  tryAgain: 'Tentar de novo',
  offline: 'Sem conexão',
  offlineMessage: 'Será atualizado quando a conexão voltar',
  discard: {
    title: 'Descartar as alterações?',
    message: 'O que você escreveu ainda não foi salvo.',
    confirm: 'Descartar',
    cancel: 'Continuar editando',
  },
  notFound: { title: 'Isto não está mais disponível', message: 'Pode ter sido removido.' },
  noMatch: {
    title: 'Nada corresponde a estes filtros',
    queryTitle: 'Nada encontrado para “{{query}}”',
    message: 'Tente outra palavra ou amplie a busca.',
    clear: 'Limpar filtros',
  },
};

export const tabs: typeof english.tabs = {
  Community: 'Comunidade',
  Record: 'Registro',
  Plan: 'Planejamento',
  Library: 'Biblioteca',
  More: 'Mais',
};

export const subjects: typeof english.subjects = {
  portuguese: 'Português',
  math: 'Matemática',
  science: 'Ciências',
  history: 'História',
  geography: 'Geografia',
  art: 'Arte',
  other: 'Outra',
};

export const stages: typeof english.stages = {
  literacy: 'Alfabetização',
  elementary: 'Elementar',
  intermediate: 'Intermediária',
  composition: 'Composição',
};

export const dateRanges: typeof english.dateRanges = {
  title: 'Período',
  any: 'Qualquer data',
  thisWeek: 'Esta semana',
  thisMonth: 'Este mês',
  thisYear: 'Este ano letivo',
  lastYear: 'Ano letivo passado',
  custom: 'Outro período',
  from: 'De',
  to: 'Até',
  apply: 'Usar estas datas',
};

export const regions: typeof english.regions = {
  label: 'Cidade',
  placeholder: 'Escolha sua cidade',
  search: 'Buscar cidades',
  prompt: 'Digite o nome da sua cidade.',
  noMatch:
    'Nenhuma cidade encontrada para “{{query}}”. Confira a grafia ou escolha uma cidade vizinha.',
};

export const photos: typeof english.photos = {
  photo: 'Foto',
  open: 'Abrir foto',
  take: 'Tirar foto',
  choose: 'Escolher foto',
  replace: 'Trocar foto',
  remove: 'Remover foto',
  cameraDenied: {
    title: 'O Candeia não tem acesso à câmera',
    message: 'Você pode permitir nos ajustes do celular ou escolher uma foto da galeria agora.',
  },
};
