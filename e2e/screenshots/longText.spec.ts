import { randomUUID } from 'node:crypto';
import { MAX_BODY_LENGTH, MAX_NAME_LENGTH, MAX_TITLE_LENGTH } from '../../src/config/limits';
import { MAX_COMMENT_LENGTH, MAX_POST_LENGTH } from '../../src/domain/community/posts';
import { MAX_MESSAGE_LENGTH } from '../../src/domain/messages/outbox';
import { MAX_TICKET_MESSAGE_LENGTH } from '../../src/domain/support';
import { MAX_ADDRESS_LENGTH, MAX_NOTE_LENGTH } from '../../src/domain/villas/forms';
import { createChild, createMember, createRecord, getSeedMember } from '../support/api';
import { expect, getField, openApp, openTab, pressButton, test } from '../support/app';
import { createComment, createPost } from '../support/community';
import { createLibraryMember, pressCard } from '../support/library';
import { createUnit, openAppAtFixedTime } from '../support/plan';
import { createVilla } from '../support/villas';
import { captureVariant } from './capture';

const LONG_WORD = 'Pneumoultramicroscopicossilicovulcanoconiótico';
/** Vila Bela da Santíssima Trindade, MT: the longest name of a municipality. */
const REGION_ID = '5105507';

function buildText(length) {
  return `${LONG_WORD} `.padEnd(length - 1, 'de Albuquerque e Vasconcelos ') + 'x';
}

const NAME = buildText(MAX_NAME_LENGTH);
const TITLE = buildText(MAX_TITLE_LENGTH);
const PROFILE = { displayName: NAME, regionId: REGION_ID };

function capturePage(page, name) {
  return captureVariant(page, 'long-text', name);
}

function pressFirst(page, testId) {
  return page.getByTestId(testId).filter({ visible: true }).first().click();
}

async function openMoreRow(page, name) {
  await openTab(page, 'Mais');
  await pressCard(page, name);
}

async function createFamily() {
  const member = await createMember(PROFILE);
  const interests = [LONG_WORD.slice(0, 40), 'Astronomia'];
  const child = await createChild(member, { name: NAME, stage: 'literacy', interests });
  await createChild(member, { name: 'Maria Aparecida', stage: 'intermediate' });
  await createChild(member, { name: 'Maximiliano', stage: 'composition' });
  const body = buildText(MAX_BODY_LENGTH);
  await createRecord(member, child, { title: TITLE, subject: 'math', body });
  const lessons = { [TITLE]: '2027-03-09', [NAME]: '2027-03-10' };
  await createUnit(member, child, lessons, { title: TITLE });
  return member;
}

test.use({ locale: 'pt-BR', viewport: { width: 320, height: 640 } });

test('records and children', async ({ page }) => {
  await openAppAtFixedTime(page, await createFamily());
  await expect(page.getByTestId('record-card')).toBeVisible();
  await capturePage(page, 'record-list');
  await pressFirst(page, 'record-card');
  await capturePage(page, 'record-detail');
  await pressButton(page, 'Excluir registro');
  await capturePage(page, 'record-delete');
  await pressButton(page, 'Cancelar');
  await pressButton(page, 'Voltar');
  await pressButton(page, 'Exportar PDF');
  await capturePage(page, 'pdf-export');
  await pressButton(page, 'Voltar');
  await openTab(page, 'Mais');
  await capturePage(page, 'more');
  await pressButton(page, 'Ver tudo');
  await capturePage(page, 'children');
  await pressCard(page, LONG_WORD);
  await capturePage(page, 'child-editor');
  await pressButton(page, 'Excluir criança');
  await capturePage(page, 'child-delete');
});

test('plan', async ({ page }) => {
  await openAppAtFixedTime(page, await createFamily());
  await openTab(page, 'Planejamento');
  await expect(page.getByTestId('plan-item').first()).toBeVisible();
  await capturePage(page, 'plan-today');
  await pressCard(page, new RegExp(`^${LONG_WORD}.*Leitura`));
  await capturePage(page, 'record-editor');
  await pressButton(page, 'Fechar');
  await openTab(page, 'Semana');
  await capturePage(page, 'plan-week');
  await openTab(page, 'Mês');
  await capturePage(page, 'plan-month');
  await pressButton(page, 'Ferramentas do planejamento');
  await capturePage(page, 'plan-tools');
  await pressCard(page, 'Unidades e lições');
  await capturePage(page, 'plan-units');
  await pressCard(page, LONG_WORD);
  await capturePage(page, 'plan-unit');
  await pressCard(page, 'Opções de');
  await capturePage(page, 'plan-lesson-menu');
});

test('community', async ({ page }) => {
  const [member, author] = await Promise.all([createMember(PROFILE), createMember(PROFILE)]);
  const group = (await member.request('GET', '/groups')).items.at(-1);
  const post = await createPost(member, buildText(MAX_POST_LENGTH), { groupId: group.id });
  await createComment(author, post, buildText(MAX_COMMENT_LENGTH));
  await openApp(page, member);
  await openTab(page, 'Comunidade');
  await capturePage(page, 'feed');
  await pressCard(page, /^Notificações/);
  await capturePage(page, 'notifications');
  await pressCard(page, LONG_WORD);
  await capturePage(page, 'group-thread');
  await page.getByRole('button', { name: LONG_WORD }).last().scrollIntoViewIfNeeded();
  await capturePage(page, 'group-answer');
  await page.getByRole('button', { name: LONG_WORD }).last().click();
  await capturePage(page, 'member-profile');
  await pressButton(page, 'Mensagem');
  await getField(page, 'Mensagem').fill(buildText(MAX_MESSAGE_LENGTH));
  await capturePage(page, 'conversation-draft');
  await pressButton(page, 'Enviar');
  await capturePage(page, 'conversation');
  await page.reload();
  await openTab(page, 'Comunidade');
  await openTab(page, /^Mensagens/);
  await capturePage(page, 'conversations');
});

test('villas', async ({ page }) => {
  const [coordinator, member] = await Promise.all([createMember(PROFILE), createMember(PROFILE)]);
  const villa = await createVilla(coordinator, REGION_ID, NAME);
  const note = buildText(MAX_NOTE_LENGTH);
  await member.request('POST', `/villas/${villa.id}/join-requests`, { introduction: note });
  await coordinator.request('PUT', `/villas/${villa.id}/meetings/${randomUUID()}`, {
    startsAt: '2099-03-16T09:30:00-03:00',
    title: NAME,
    address: buildText(MAX_ADDRESS_LENGTH),
    notes: note,
  });
  await openApp(page, coordinator);
  await openMoreRow(page, /^Villas/);
  await page.getByTestId('villa-card').scrollIntoViewIfNeeded();
  await capturePage(page, 'villas');
  await pressFirst(page, 'villa-card');
  await capturePage(page, 'villa');
  await pressButton(page, 'Painel da villa');
  await capturePage(page, 'coordinator-requests');
  await openTab(page, 'Encontros');
  await capturePage(page, 'coordinator-meetings');
  await openTab(page, 'Famílias');
  await capturePage(page, 'coordinator-families');
});

test('library and settings', async ({ page }) => {
  await openApp(page, await createLibraryMember(PROFILE));
  await openTab(page, 'Biblioteca');
  await pressCard(page, /Ciências 1 módulo/);
  await pressCard(page, /^Plants/);
  await capturePage(page, 'library-module');
  await pressCard(page, 'How seeds grow');
  await capturePage(page, 'library-lesson');
  await page.reload();
  await openTab(page, 'Biblioteca');
  await capturePage(page, 'library');
  await openMoreRow(page, 'Ajustes');
  await capturePage(page, 'settings');
});

test('support and staff', async ({ page }) => {
  const member = await createMember(PROFILE);
  await member.request('POST', '/tickets', {
    id: randomUUID(),
    topic: 'other',
    text: buildText(MAX_TICKET_MESSAGE_LENGTH),
    appVersion: '1.0.0',
    unsentChangeCount: 0,
  });
  await openApp(page, member);
  await openMoreRow(page, 'Suporte');
  await capturePage(page, 'support');
  await openApp(page, await getSeedMember('staff'));
  await openMoreRow(page, 'Painel da equipe');
  await page.getByRole('button', { name: LONG_WORD }).scrollIntoViewIfNeeded();
  await capturePage(page, 'staff-tickets');
  await pressCard(page, LONG_WORD);
  await capturePage(page, 'staff-ticket');
  await pressButton(page, 'Voltar');
  await page.getByRole('radio', { name: 'Denúncias' }).click();
  await capturePage(page, 'staff-reports');
  await page.getByRole('radio', { name: 'Membros' }).click();
  await page.getByRole('searchbox').fill(member.email);
  await pressCard(page, member.email);
  await capturePage(page, 'staff-member');
});
