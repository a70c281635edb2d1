import type * as english from '../en/villas';

export const villas: typeof english.villas = {
  title: 'Villas', detailTitle: 'Villa', own: 'Suas villas', nearby: 'Por perto', nearYou: 'Perto de você', centreOf: 'Centro de {{region}}', distance: '{{km}} km', meetingArea: 'Área dos encontros', families: 'Famílias',
  familyCount_one: '{{count}} família', familyCount_other: '{{count}} famílias',
  membersOnly: 'O endereço e a lista de famílias são só para quem participa.',
  relations: { pending: 'Pedido pendente', declined: 'Pedido recusado', member: 'Você participa', coordinator: 'Você coordena' },
  location: { undetermined: 'Buscar de onde você está? Sua localização é aproximada e nunca é guardada nem mostrada.', denied: 'A localização está desativada para o Candeia, então buscamos pela sua cidade.', unavailable: 'Não encontramos sua localização, então buscamos pela sua cidade.', allow: 'Permitir', use: 'Usar minha localização', openSettings: 'Ajustes' },
  noRegion: { title: 'Onde você mora?', message: 'Escolha sua cidade para achar famílias que se encontram por perto.', locationMessage: 'Escolha sua cidade ou busque de onde você está. Sua localização é aproximada e nunca é guardada nem mostrada.' },
  empty: { title: 'Ainda não há villa em {{km}} km', message: 'Procure um pouco mais longe ou comece a primeira.', widen: 'Buscar em {{km}} km' },
  closed: { title: '{{name}} foi encerrada', message: 'Pode haver outra villa perto de você.', action: 'Encontrar uma villa' },
  join: { title: 'Pedir para participar', message: 'A coordenação vê seu nome, sua cidade e o que você escrever aqui.', introduction: 'Apresente sua família', placeholder: 'Quem são vocês e o que esperam encontrar', submit: 'Enviar pedido', done: 'Pedido enviado' },
  withdraw: { action: 'Desistir', title: 'Desistir do pedido?', message: 'A coordenação de {{name}} deixará de vê-lo.', confirm: 'Desistir do pedido', done: 'Pedido retirado' },
  leave: { action: 'Sair desta villa', title: 'Sair de {{name}}?', message: 'Você deixará de ver os detalhes dos encontros e precisará pedir para participar de novo.', confirm: 'Sair', done: 'Você saiu de {{name}}' },
  remove: { action: 'Remover {{name}}', title: 'Remover {{name}}?', message: 'A família será avisada e deixará de ver os detalhes dos encontros.', confirm: 'Remover', done: 'Família removida' },
  close: { action: 'Encerrar villa', title: 'Encerrar {{name}}?', message: 'Os encontros e a lista de famílias serão excluídos, e todos serão avisados. Não dá para desfazer.' },
  application: { title: 'Quero coordenar', invitation: 'Comece uma perto de você', message: 'Quem coordena acolhe as famílias e marca os encontros. A equipe da editora lê todas as candidaturas.', name: 'Nome proposto', experience: 'Sua experiência', experienceHint: 'Só a equipe da editora lê isto.', submit: 'Enviar candidatura', done: 'Candidatura enviada', pending: 'Candidatura pendente', pendingMessage: 'A equipe está lendo sua candidatura para {{name}}, em {{region}}. Avisaremos sobre a decisão.', rejected: 'Candidatura não aprovada' },
  panel: { title: 'Painel da coordenação', menu: 'Ajustes da villa', requests: 'Pedidos', meetings: 'Encontros', members: 'Famílias' },
  requests: { approve: 'Aprovar', decline: 'Recusar', approved: 'Pedido aprovado', declined: 'Pedido recusado', noIntroduction: 'A família não escreveu uma apresentação.', emptyTitle: 'Nenhum pedido à espera', emptyMessage: 'Quando uma família pedir para participar, ela aparece aqui.' },
  meetings: { title: 'Próximos encontros', none: 'Ainda não há encontro marcado.', add: 'Marcar encontro', edit: 'Alterar encontro', save: 'Salvar encontro', saved: 'Encontro salvo', name: 'O que vocês vão fazer', time: 'Horário', address: 'Endereço', notes: 'Observações', privacy: 'Só quem participa vê a atividade, o endereço e as observações. Os demais veem apenas a data e o horário.', cancel: 'Cancelar encontro', cancelTitle: 'Cancelar “{{title}}”?', cancelMessage: 'Todas as famílias da villa serão avisadas.', cancelled: 'Encontro cancelado', emptyTitle: 'Marque a primeira data', emptyMessage: 'As famílias são avisadas assim que você marca um encontro.' },
  form: { title: 'Editar villa', name: 'Nome', description: 'Descrição', descriptionHint: 'Todos os membros do Candeia podem ler, então não inclua endereços.', mapCaption: 'Toque para mover a área', areaHint: 'Os outros veem só este círculo, nunca um endereço.', saved: 'Villa salva' },
};

export const villasErrors: typeof english.villasErrors = {
  request_pending: 'Pedido pendente',
  request_not_pending: 'Este pedido foi retirado ou já foi decidido.',
  already_member: 'Você já participa desta villa.',
  own_villa: 'Você coordena esta villa.',
  application_pending: 'Você já tem uma candidatura pendente.',
  meeting_in_past: 'Escolha uma data e um horário que ainda não passaram.',
};
