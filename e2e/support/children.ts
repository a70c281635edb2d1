import { chooseDate, chooseOption, getField } from './app';

export async function fillChild(page, { name, birthDate, stage }) {
  await getField(page, 'Name').fill(name);
  await chooseDate(page, 'Birth date', birthDate);
  await chooseOption(page, 'Stage', stage);
}
