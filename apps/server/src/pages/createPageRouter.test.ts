import { describeOnEachDatabase } from '../../test/describeOnEachDatabase';
import { buildEmail } from '../../test/ServerFixture';

const variables = { OPERATOR_NAME: 'A & B <Health>', CONTACT_EMAIL: 'privacy@example.com' };

describeOnEachDatabase('web pages', { variables }, (server) => {
  function postForm(path, fields) {
    return server.sendRequest(`POST ${path}`, {
      body: new URLSearchParams(fields).toString(),
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    });
  }

  async function requestDeletionCode(email) {
    await postForm('/delete-account', { email });
    return server.mailbox.getLastCode(email);
  }

  it.each([
    ['/privacy?language=en', 'Privacy policy'],
    ['/privacy?language=fr', 'Politique de confidentialité'],
    ['/terms?language=es', 'Condiciones de uso'],
    ['/terms?language=de', 'Nutzungsbedingungen'],
    ['/delete-account?language=zh-Hans', '删除账户'],
    ['/delete-account?language=zh-Hant', '刪除帳號'],
  ])('serves %s in the requested language', async (path, title) => {
    const { body } = await server.sendRequest(`GET ${path}`, {
      headers: { 'Accept-Language': 'de' },
    });
    expect(body).toContain(`<h1>${title}</h1>`);
  });

  it.each([
    ['zh-TW,zh;q=0.9', 'zh-Hant'],
    ['zh-CN', 'zh-Hans'],
    ['ja,de;q=0.5,fr-CA;q=0.8', 'fr'],
    ['*', 'en'],
  ])('resolves Accept-Language %s to %s', async (header, language) => {
    const { body } = await server.sendRequest('GET /terms', {
      headers: { 'Accept-Language': header },
    });
    expect(body).toContain(`<html lang="${language}">`);
  });

  it('escapes OPERATOR_NAME', async () => {
    expect((await server.sendRequest('GET /privacy')).body).toContain('A &amp; B &lt;Health&gt;');
  });

  it('deletes the account with the mailed code', async () => {
    const { email, token } = await server.createPremiumAccount();
    const code = await requestDeletionCode(email);
    await postForm('/delete-account/confirm', { email, code });
    expect(await server.postSync(token)).toMatchObject({ status: 401 });
  });

  it('confirms the deletion on the page', async () => {
    const { email } = await server.signIn();
    const code = await requestDeletionCode(email);
    const { body } = await postForm('/delete-account/confirm', { email, code });
    expect(body).toContain('have been deleted');
  });

  it("keeps the account when another user's code is submitted", async () => {
    const { email, token } = await server.createPremiumAccount();
    const code = await requestDeletionCode(buildEmail());
    await postForm('/delete-account/confirm', { email, code });
    expect(await server.postSync(token)).toMatchObject({ status: 200 });
  });

  it('shows an error for a wrong code', async () => {
    const fields = { email: buildEmail(), code: '00000000' };
    const { body } = await postForm('/delete-account/confirm', fields);
    expect(body).toContain('This code is wrong');
  });

  it('does not accept a sign-in code for deletion', async () => {
    const { email } = await server.signIn();
    const code = await server.requestCode(email);
    expect((await postForm('/delete-account/confirm', { email, code })).status).toBe(401);
  });

  it('tells the owner of an address that it has no account', async () => {
    const email = buildEmail();
    const code = await requestDeletionCode(email);
    expect((await postForm('/delete-account/confirm', { email, code })).body).toContain(
      'There is no account',
    );
  });

  it('states the purpose of the code in the language of the page', async () => {
    const email = buildEmail();
    await postForm('/delete-account?language=fr', { email });
    expect(server.mailbox.getLastText(email)).toContain('supprimer définitivement votre compte');
  });

  it('shows an error for an invalid address', async () => {
    const { body } = await postForm('/delete-account', { email: 'user' });
    expect(body).toContain('Check the email address.');
  });

  it('escapes the invalid address that it shows again', async () => {
    const { body } = await postForm('/delete-account', { email: '"><b>' });
    expect(body).toContain('value="&quot;&gt;&lt;b&gt;"');
  });

  it('limits form posts per IP despite an untrusted X-Forwarded-For header', async () => {
    const postFormFromIp = (index) =>
      server.sendRequest('POST /delete-account', {
        headers: { 'X-Forwarded-For': `192.0.2.${index}` },
      });
    await Promise.all(Array.from({ length: 60 }, (_, index) => postFormFromIp(index)));
    const response = await postFormFromIp(60);
    // A restart resets the limiter for other tests.
    await server.stopServer();
    await server.startServer();
    expect(response).toMatchObject({
      status: 429,
      body: expect.stringContaining('Too many attempts'),
    });
  });
});
