import fc from 'fast-check';
import { parseConnectionUrl } from './parse-connection-url';

const URL_TEXT = 'mysql://analyst:s3cret@db.example.com:3307/shop';
const FIELDS = {
  engine: 'mysql',
  host: 'db.example.com',
  port: 3307,
  username: 'analyst',
  password: 's3cret',
  database: 'shop',
};

it.each([
  URL_TEXT,
  `  ${URL_TEXT}\u00a0\r\n`,
  `\ufeff${URL_TEXT}\u200b`,
  `"${URL_TEXT}"`,
  `“${URL_TEXT}”`,
  `<${URL_TEXT}>`,
  `${URL_TEXT}"`,
  `${URL_TEXT}/`,
  `DATABASE_URL=${URL_TEXT}`,
  `MYSQL_URL = '${URL_TEXT}'`,
  `export DATABASE_URL="${URL_TEXT}";`,
  `DATABASE_URL=${URL_TEXT} # ask dana@example.com`,
  `APP_ENV=prod\r\n# DATABASE_URL=mysql://old/shop\r\nDATABASE_URL=${URL_TEXT}\r\nREDIS_URL=redis://cache`,
  `# DATABASE_URL=${URL_TEXT}`,
  `READ_URL=${URL_TEXT}\nWRITE_URL=${URL_TEXT}`,
  `- "DATABASE_URL=${URL_TEXT}"`,
  `{"url":"${URL_TEXT}","owner":"dana@example.com"}`,
  `create_engine('${URL_TEXT}', echo=True)`,
  `<url>${URL_TEXT}</url>`,
  `Connect to ${URL_TEXT}.`,
])('finds the URL in %j', text => {
  expect(parseConnectionUrl(text)).toEqual(FIELDS);
});

it.each([
  ['MySQL', 'mysql'],
  ['mysql2', 'mysql'],
  ['mysql+pymysql', 'mysql'],
  ['pdo-mysql', 'mysql'],
  ['jdbc:mysql', 'mysql'],
  ['jdbc:aws-wrapper:mysql', 'mysql'],
  ['mariadb', 'mariadb'],
  ['mariadb+mariadbconnector', 'mariadb'],
  ['jdbc:mariadb:aurora', 'mariadb'],
])('reads the scheme %s as %s', (scheme, engine) => {
  expect(parseConnectionUrl(`"${URL_TEXT.replace('mysql', scheme)}"`)).toEqual({
    ...FIELDS,
    engine,
  });
});

it('fills in the defaults for a bare host', () => {
  expect(parseConnectionUrl('mysql://db')).toEqual({
    engine: 'mysql',
    host: 'db',
    port: 3306,
    username: '',
    password: '',
  });
});

it.each([
  'p@ss',
  'a/b',
  'a#b',
  'a?b=c',
  'a:b',
  '12/34',
  '100%',
  'a b',
  'a+b',
  'pa$$word',
  "it's",
  'p@ss/w#rd?',
  '[x]',
  'пароль',
])('keeps the unencoded password %s', password => {
  const text = `mysql://analyst:${password}@db.example.com:3307/shop`;

  expect(parseConnectionUrl(text)).toEqual({ ...FIELDS, password });
});

it('decodes any percent-encoded user and password', () => {
  const text = fc.string({ unit: 'grapheme' });
  fc.assert(
    fc.property(text, text, (username, password) => {
      const userInfo = [username, password].map(encodeURIComponent).join(':');

      expect(parseConnectionUrl(`mysql://${userInfo}@db/shop`)).toMatchObject({
        username,
        password,
        host: 'db',
      });
    }),
  );
});

it.each([
  ['mysql://u:p@[2001:db8::1]:3307/shop', { host: '2001:db8::1', port: 3307 }],
  ['mysql://u:p@[::1]/shop', { host: '::1', port: 3306 }],
  ['mysql://u:p@tcp(db:3307)/shop', { host: 'db', port: 3307 }],
  ['mysql://u:p@db/my%20shop', { database: 'my shop' }],
  ['mysql://admin@server:p@db/shop', { username: 'admin@server', host: 'db' }],
  ['mysql://u:p@db/shop?owner=dana@example.com', { password: 'p', host: 'db' }],
  ['mysql://u:<your_password>@db/shop', { password: '' }],
  ['mysql://u:********@db/shop', { password: '' }],
  [
    'jdbc:mysql://db:3307/shop?user=admin@server&amp;password=a+b#c',
    { host: 'db', username: 'admin@server', password: 'a+b#c' },
  ],
  [
    'jdbc:mysql://db:3307?user=u&password=p@ss',
    { host: 'db', port: 3307, password: 'p@ss' },
  ],
])('reads %s', (text, expected) => {
  expect(parseConnectionUrl(text)).toMatchObject(expected);
});

it.each([
  ['ssl-mode=REQUIRED', true],
  ['sslMode=VERIFY_IDENTITY&useSSL=false', true],
  ['sslaccept=strict', true],
  ['ssl={"rejectUnauthorized":true}', true],
  ['ssl_ca=/etc/ssl/cert.pem', true],
  ['ssl-mode=DISABLED', false],
  ['sslmode=disable', false],
  ['useSSL=false', false],
  ['ssl_disabled=True', false],
  ['tls=0', false],
  ['charset=utf8mb4', undefined],
])('reads ?%s as useTls=%s', (query, useTls) => {
  expect(parseConnectionUrl(`${URL_TEXT}?${query}`)).toEqual({
    ...FIELDS,
    useTls,
  });
});

it.each([
  ['', 'notAUrl'],
  ['db.example.com', 'notAUrl'],
  ['postgres://u:p@db/shop', 'unsupportedScheme'],
  ['mysqlx://u:p@db/shop', 'unsupportedScheme'],
  ['mysql://a/shop\nmysql://b/shop', 'multipleUrls'],
  ['mysql://u:${DB_PASSWORD}@db/shop', 'unresolvedVariable'],
  ['mysql://u:$DB_PASSWORD@db/shop', 'unresolvedVariable'],
  ['mysql://u:p@ss?x=1@db/shop', 'ambiguousPassword'],
  ['mysql://u:p@db/shop from dana@example.com', 'ambiguousPassword'],
  ['mysql://u:p@/shop?unix_socket=/run/mysqld.sock', 'missingHost'],
  ['jdbc:mysql://a:3306,b:3306/shop', 'multipleHosts'],
  ['mysql://u:p@2001:db8::1/shop', 'invalidHost'],
  ['mysql://u:p@<host>/shop', 'invalidHost'],
  ['mysql://u:p@db:70000/shop', 'invalidPort'],
  ['mysql://u:p@db:0/shop', 'invalidPort'],
])('rejects %j as %s', (text, code) => {
  expect(() => parseConnectionUrl(text)).toThrow(`code=${code}`);
});

it('rejects text beyond the length limit', () => {
  expect(() => parseConnectionUrl(URL_TEXT.padEnd(20_001))).toThrow(
    'code=tooLong',
  );
});
