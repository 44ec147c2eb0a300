import { createApiServices, TEST_EMAIL } from '../../test/api-services';
import { requestApi } from './request-api';

const getAccount = client => client.GET('/account');

it('sends the token and resolves to the response body', async () => {
  const { api, services } = await createApiServices();
  const token = api.createSession(TEST_EMAIL, 7);

  await expect(requestApi(services, getAccount, { token })).resolves.toEqual({
    email: TEST_EMAIL,
    creditBalance: 7,
  });
});
