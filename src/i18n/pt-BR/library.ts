import type * as english from '../en/library';

export const library: typeof english.library = {
  search: 'Buscar lições',
  subjects: 'Matérias',
  lessons: 'Lições',
  moduleCount_one: '{{count}} módulo',
  moduleCount_other: '{{count}} módulos',
  lessonCount_one: '{{count}}\u00a0lição',
  lessonCount_other: '{{count}}\u00a0lições',
  readProgress_one: '{{readCount}} de {{count}} lição lida',
  readProgress_other: '{{readCount}} de {{count}} lições lidas',
  lessonNumber: 'Lição\u00a0{{number}}',
  lessonPosition: 'Lição {{number}} de {{total}}',
  continueReading: 'Continuar lendo',
  startReading: 'Comece por aqui',
  read: 'Lida',
  nextLesson: 'Próxima lição',
  previousLesson: 'Lição anterior',
  addToPlan: 'Planejar',
  chooseChild: 'Para quem é?',
  availableOffline: 'Disponível offline',
  offline: 'As lições abertas ou baixadas continuam funcionando',
  offlineSearch: 'Buscando só nos títulos das lições',
  lessonNotStored: 'Esta lição ainda não está no seu celular',
  imageFailed: 'A imagem não carregou. Toque para tentar de novo.',
  download: {
    action: 'Baixar módulo',
    hint: 'Leia em qualquer lugar, sem internet',
    progress: 'Baixando… {{storedCount}} de {{total}}',
    done: 'Módulo baixado',
    complete: 'Com as imagens e os anexos',
    remove: 'Remover download',
    removed: 'Download removido',
    removeTitle: 'Remover este download?',
    removeMessage: '“{{name}}” continua na sua biblioteca, mas vai precisar de internet.',
  },
  empty: {
    title: 'Sua estante está à espera',
    message: 'Os materiais que você possui aparecem aqui assim que a editora os liberar.',
    refresh: 'Verificar de novo',
  },
};

export const libraryErrors: typeof english.libraryErrors = {
  unknown_library_item: 'Uma destas lições não está mais na biblioteca.',
};
