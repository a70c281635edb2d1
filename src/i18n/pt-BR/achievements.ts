import type * as english from '../en/achievements';

export const achievements: typeof english.achievements = {
  title: 'Conquistas',
  yourProgress: 'Seu progresso',
  summary: '{{earned}} de {{total}} medalhas',
  progress: '{{progress}} de {{target}}',
  stepProgress: '{{progress}} de {{target}} etapas',
  earnedOn: 'Em {{date}}',
  unlocked: 'Você ganhou uma medalha',
  badges: {
    first_record: {
      name: 'Primeiro registro',
      goal: 'Registre uma aula',
      praise: 'Seu ano ganhou a primeira página.',
    },
    records_10: { name: '10 registros', goal: 'Crie o hábito', praise: 'Está virando hábito.' },
    records_100: {
      name: '100 registros',
      goal: 'Construa um ano para mostrar',
      praise: 'É um ano que vale a pena mostrar.',
    },
    streak_7: {
      name: '7 dias seguidos',
      goal: 'Um registro por dia',
      praise: 'Sete dias sem falhar. Parabéns!',
    },
    plan_week_done: {
      name: 'Semana completa',
      goal: 'Conclua o planejamento da semana',
      praise: 'Todas as etapas da semana foram feitas.',
    },
    first_post: {
      name: 'Primeira publicação',
      goal: 'Compartilhe com a comunidade',
      praise: 'Que bom ter você na conversa.',
    },
  },
};
