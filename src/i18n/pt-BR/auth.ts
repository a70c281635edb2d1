import type * as english from '../en/auth';

export const auth: typeof english.auth = {
  tagline: 'Planeje a semana, guarde o ano e ensine em boa companhia.',
  email: 'E-mail',
  password: 'Senha',
  passwordHint: 'Pelo menos 8 caracteres.',
  terms: 'Termos de uso',
  privacy: 'Política de privacidade',
  offline: 'Conecte-se à internet para continuar',
  planActive: 'Assinatura ativa',
  planActiveUntil: 'Assinatura ativa até {{date}}',
  planStatuses: { active: 'Ativa', expired: 'Vencida', none: 'Sem assinatura' },
  roles: { member: 'Membro', coordinator: 'Coordenação', staff: 'Equipe' },
  signIn: {
    title: 'Que bom ver você',
    submit: 'Entrar',
    forgotPassword: 'Esqueceu a senha?',
    newHere: 'Primeira vez?',
    createAccount: 'Crie uma conta',
    sessionExpired: 'Entre de novo. As alterações não sincronizadas continuam neste celular.',
  },
  signUp: {
    title: 'Crie sua conta',
    emailHint: 'Use o e-mail que você informou à editora.',
    accept: 'Aceito os termos de uso e a política de privacidade',
    submit: 'Criar conta',
  },
  reset: {
    title: 'Redefina sua senha',
    message: 'Digite seu e-mail e enviaremos um link para você escolher uma nova senha.',
    submit: 'Enviar link',
    sentTitle: 'Confira seu e-mail',
    sentMessage: 'Se {{email}} tiver uma conta, o link já está a caminho.',
    sentHint:
      'O link funciona uma única vez e expira em uma hora. Se não chegar, olhe a caixa de spam.',
    backToSignIn: 'Voltar para entrar',
  },
  signOut: {
    action: 'Sair',
    confirm: 'Sair mesmo assim',
    unsentTitle_one: '{{count}} alteração não foi sincronizada',
    unsentTitle_other: '{{count}} alterações não foram sincronizadas',
    unsentMessage:
      'O que falta enviar fica neste celular e só segue quando você entrar aqui de novo.',
  },
  planInactive: {
    title: 'Assinatura inativa',
    expired:
      'Sua assinatura terminou. Seus registros estão guardados, e tudo volta assim que a editora a renovar.',
    none: 'Esta conta ainda não tem assinatura. Quando a editora a ativar, toque em Atualizar para começar.',
    account: 'Conta',
    status: 'Situação',
    endDate: 'Data de término',
    contact: 'Fale com a editora',
    refresh: 'Atualizar',
  },
  profile: {
    name: 'Seu nome',
    nameHint: 'Os outros membros veem este nome.',
    regionHint: 'Aparece no seu perfil e ajuda a encontrar villas perto de você.',
  },
  onboarding: {
    step: 'Passo {{stepNumber}} de {{stepCount}}',
    skip: 'Pular',
    profile: {
      title: 'Boas-vindas ao Candeia',
      message: 'Conte um pouco sobre você, para que outras famílias possam dar um oi.',
      submit: 'Continuar',
    },
    child: {
      title: 'Quem você ensina?',
      message: 'Adicione a primeira criança. Os irmãos podem entrar depois.',
      submit: 'Adicionar criança',
    },
  },
};
