import type * as english from '../en/community';

export const community: typeof english.community = {
  unnamedMember: 'Membro do Candeia',
  shareRecord: 'Compartilhar com a comunidade',
  askGroup: 'Perguntar a um grupo',
  roles: { member: 'Membro', coordinator: 'Coordenação', staff: 'Equipe Candeia' },
  elapsed: { now: 'Agora', minutes: '{{amount}} min', hours: '{{amount}} h' },
  feed: {
    title: 'Mural',
    prompt: 'Como foi o dia hoje?',
    empty: {
      title: 'Nenhuma publicação ainda',
      message: 'Conte uma conquista, um dia difícil ou uma atividade que deu certo.',
      action: 'Nova publicação',
    },
  },
  post: {
    title: 'Publicação',
    like: 'Curtir, {{likeCount}}',
    unlike: 'Descurtir, {{likeCount}}',
    comments: 'Comentários, {{commentCount}}',
    answers: 'Respostas, {{commentCount}}',
    answered: 'Respondida',
    hidden: 'Oculta para análise',
    hiddenMessage: 'Esta publicação foi denunciada. Por enquanto, só você pode vê-la.',
  },
  thread: {
    helpful: 'Resposta útil',
    markHelpful: 'Marcar como útil',
    unmarkHelpful: 'Desmarcar',
    comment: {
      count_one: '{{count}} comentário',
      count_other: '{{count}} comentários',
      prompt: 'Escreva um comentário…',
      empty: 'Nenhum comentário ainda. Uma palavra gentil faz diferença.',
      sent: 'Comentário publicado',
    },
    answer: {
      count_one: '{{count}} resposta',
      count_other: '{{count}} respostas',
      prompt: 'Escreva uma resposta…',
      empty: 'Nenhuma resposta ainda. Elas aparecem aqui.',
      sent: 'Resposta publicada',
    },
  },
  editor: {
    post: { title: 'Nova publicação', action: 'Publicar', done: 'Publicação feita' },
    question: { title: 'Nova pergunta', action: 'Perguntar', done: 'Pergunta publicada' },
    record: {
      title: 'Compartilhar',
      action: 'Publicar',
      done: 'Compartilhado com a comunidade',
    },
    postLabel: 'Sua publicação',
    postPlaceholder: 'Uma conquista, um dia difícil, uma atividade que deu certo…',
    questionLabel: 'Sua pergunta',
    questionPlaceholder: 'Conte o que você tentou e onde travou.',
    group: 'Grupo',
    joinsGroup: 'Ao perguntar, você entra neste grupo.',
    audience: 'Todos os membros do Candeia podem ver.',
    reviewRecord:
      'Releia antes e tire nomes ou detalhes que prefira não mostrar. Seu registro não muda.',
    photoSafety:
      'Removemos a localização da foto. Veja se ela não mostra um endereço, nem uma criança sem a permissão da família.',
    offline: 'Continue escrevendo e publique quando a conexão voltar',
  },
  groups: {
    title: 'Grupos',
    searchAll: 'Buscar perguntas',
    search: 'Buscar neste grupo',
    ask: 'Fazer uma pergunta',
    join: 'Participar',
    leave: 'Sair',
    isMember: 'Participando',
    joined: 'Você entrou em {{name}}',
    left: 'Você saiu de {{name}}',
    memberCount_one: '{{count}}\u00a0membro',
    memberCount_other: '{{count}}\u00a0membros',
    noMembers: 'Ainda sem membros',
    empty: {
      title: 'Nenhuma pergunta ainda',
      message: 'Faça a primeira. Outra família já deve ter passado por isso.',
    },
  },
  profile: {
    title: 'Perfil',
    message: 'Mensagem',
    posts: 'Publicações',
    noPosts: 'Nenhuma publicação ainda.',
    privacy: 'É isto que os membros veem. Seu e-mail, seus filhos e sua localização não aparecem.',
  },
  delete: {
    post: {
      action: 'Excluir publicação',
      title: 'Excluir esta publicação?',
      message: 'As curtidas e os comentários também serão excluídos. Não é possível desfazer.',
      done: 'Publicação excluída',
    },
    comment: {
      action: 'Excluir comentário',
      title: 'Excluir este comentário?',
      message: 'Ele será excluído para todos. Não é possível desfazer.',
      done: 'Comentário excluído',
    },
  },
  report: {
    titles: {
      post: 'Denunciar publicação',
      comment: 'Denunciar comentário',
      message: 'Denunciar mensagem',
      assistant_message: 'Denunciar esta resposta',
    },
    explanation: 'A equipe Candeia vai analisar. Nenhum outro membro fica sabendo quem denunciou.',
    reasons: {
      child_safety: 'Coloca uma criança em risco',
      harassment: 'Assédio ou ofensa',
      inappropriate: 'Conteúdo impróprio',
      spam: 'Spam ou venda',
      incorrect: 'Errada ou enganosa',
      other: 'Outro motivo',
    },
    details: 'Detalhes (opcional)',
    send: 'Enviar denúncia',
    done: 'Agradecemos. A equipe vai analisar.',
  },
  block: {
    action: 'Bloquear',
    member: 'Bloquear {{name}}',
    title: 'Bloquear {{name}}?',
    message:
      'Vocês deixam de ver as publicações, os comentários e as mensagens um do outro. A pessoa não é avisada, e você pode desbloquear em Mensagens.',
    done: 'Você bloqueou {{name}}',
    list: 'Membros bloqueados',
    unblock: 'Desbloquear',
    unblocked: 'Você desbloqueou {{name}}',
    empty: {
      title: 'Ninguém está bloqueado',
      message: 'Você pode bloquear alguém pelo perfil, por uma publicação ou por uma conversa.',
    },
  },
};

export const communityErrors: typeof english.communityErrors = {
  group_required: 'Escolha um grupo.',
  report_reason_required: 'Escolha um motivo.',
  own_content: 'Você não pode denunciar o que escreveu.',
  own_account: 'Esta é a sua própria conta.',
};
