import type * as english from '../en/children';

export const children: typeof english.children = {
  title: 'Crianças',
  add: 'Adicionar criança',
  edit: 'Editar criança',
  save: 'Salvar criança',
  saved: 'Perfil salvo',
  deleted: 'O perfil de {{name}} foi excluído',
  archived: 'Perfil excluído, registros mantidos',
  age_zero: 'Menos de 1 ano',
  age_one: '{{count}} ano',
  age_other: '{{count}} anos',
  empty: {
    title: 'Quem você ensina?',
    message: 'Adicione uma criança para planejar e guardar os registros dela.',
  },
  form: {
    name: 'Nome',
    birthDate: 'Nascimento',
    stage: 'Etapa',
    interests: 'Interesses',
    interestsPlaceholder: 'Insetos, desenho, futebol',
    interestsHint: 'Até 10, separados por vírgulas.',
    learningStyle: 'Jeito de aprender',
    learningStylePlaceholder: 'O que mais ajuda esta criança a aprender?',
    consent:
      'Ao salvar, você confirma que é mãe, pai ou responsável por esta criança e autoriza o Candeia a guardar estes dados em sigilo.',
  },
  delete: {
    action: 'Excluir criança',
    title: 'Excluir {{name}}?',
    message: 'O perfil e o planejamento de {{name}} serão excluídos.',
    recordsMessage_one:
      'O perfil e o planejamento de {{name}} serão excluídos. O que fazer com {{count}} registro?',
    recordsMessage_other:
      'O perfil e o planejamento de {{name}} serão excluídos. O que fazer com os {{count}} registros?',
    keepRecords: 'Manter os registros',
    deleteRecords: 'Excluir os registros também',
  },
};
