import { chooseOption, getField, pressButton } from './app';

export async function fillNewRecord(page, title, body = 'Measured all three cups.') {
  await pressButton(page, 'New record');
  await chooseOption(page, 'Subject', 'Science');
  await getField(page, 'Title').fill(title);
  await getField(page, 'What happened').fill(body);
}

export function getRecordCard(page, title) {
  return page.getByTestId('record-card').filter({ hasText: title, visible: true });
}
