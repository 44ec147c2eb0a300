import { fireEvent, screen } from '@testing-library/react-native';
import { createSignedInServices } from '../../api-services';
import { pressButton, renderWorkspace } from '../../render-app';

/** Opens Ask with 3 credits. Every question is answered with `sql` and `explanation`. */
export async function renderAsk({
  sql = 'SELECT id FROM orders',
  explanation = 'Lists orders.',
  size,
} = {}) {
  const { api, services } = await createSignedInServices({
    settings: { isAiAllowed: true },
  });
  api.answerQuestion = () => ({ sql, explanation });
  await renderWorkspace('Ask', { services, size });
  await screen.findByText('Show payments by method');
  return { api, ...services };
}

export async function askQuestion(question = 'List orders') {
  fireEvent.changeText(screen.getByLabelText('Question'), question);
  await pressButton('Ask');
  await screen.findByRole('button', { name: 'Copy SQL' });
}

export async function writeSql(sql) {
  await pressButton('Write SQL');
  fireEvent.changeText(await screen.findByLabelText('SQL'), sql);
  await pressButton('Done');
}
