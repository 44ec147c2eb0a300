import { attempt, uniq } from 'es-toolkit';
import { URL } from 'whatwg-url-minimum';
import { DEFAULT_DATABASE_PORT, type Connection } from './connection';
import { normalizeHost, parsePort } from './connection-address';

const MAX_TEXT_LENGTH = 20_000;

/** Captures an opening quote, and the scheme of `mysql2://`, `jdbc:mariadb:aurora://`, `mysql+pymysql://` and the like. */
const SCHEME_PATTERN =
  /(["'`“‘<]?)\b(?:(?:jdbc|r2dbc):(?:[\w-]{1,20}:)?|pdo[-_])?((?:mysql[2i]?|mariadb)(?:\+(?!srv)\w+|-connector|:[a-z]+)?:\/\/)/gi;
const CLOSING_QUOTES: Record<string, string> = { '“': '”', '‘': '’', '<': '>' };

/** Matches up to the "?" of a query that is recognizable even if the password holds unencoded characters. */
const QUERY_START_PATTERN =
  /(?:^|@)[\w.:,()[\]-]*\/[^/?@#]*\?(?=[\w.-]+=)|\?(?=(?:[^?@]*&)?(?:user|username|password)=)/i;
const PLACEHOLDER_PATTERN = /^(?:[<[{][\w -]*password[\w -]*[>\]}]|[*•]{4,})$/i;

/** In order of precedence. */
const TLS_SWITCHES = ['sslmode', 'ssl', 'tls', 'usessl'];
const DISABLED_PATTERN = /^(?:false|0|no|off|none|disabled?)$/i;

export type ConnectionUrlFields = Pick<
  Connection,
  'engine' | 'host' | 'port' | 'username' | 'password' | 'database'
> & {
  /** Undefined if the URL has no TLS parameter. */
  useTls?: boolean;
};

type ConnectionUrlErrorCode =
  | 'notAUrl'
  | 'tooLong'
  | 'unsupportedScheme'
  | 'multipleUrls'
  | 'unresolvedVariable'
  | 'ambiguousPassword'
  | 'missingHost'
  | 'multipleHosts'
  | 'invalidHost'
  | 'invalidPort';

/** The message omits the URL, which holds a password. */
export class ConnectionUrlError extends Error {
  override readonly name = 'ConnectionUrlError';

  constructor(readonly code: ConnectionUrlErrorCode) {
    super(`text is not a usable connection URL: code=${code}`);
  }
}

/** Each result ends at its closing quote or, without one, at a comment or the end of the line. */
function findUrls(line: string): string[] {
  return [...line.matchAll(SCHEME_PATTERN)].map(match => {
    const [prefix, quote, scheme] = match;
    const endPattern = quote
      ? new RegExp(`${CLOSING_QUOTES[quote] ?? quote}(?:$|[\\s,;.)}\\]]|/?>)`)
      : /\s#/;
    const [rest] = line.slice(match.index + prefix.length).split(endPattern);
    return `${scheme}${rest}`.trim();
  });
}

/** Finds the one URL in `text`. A commented-out URL counts only if there is no other. */
function extractUrl(text: string): string {
  if (text.length > MAX_TEXT_LENGTH) {
    throw new ConnectionUrlError('tooLong');
  }
  const lines = text.replaceAll('\u200b', '').split(/[\r\n]+/);
  const activeUrls = lines
    .filter(line => !/^\s*(?:#|\/\/)/.test(line))
    .flatMap(findUrls);
  const [url, otherUrl] = uniq(
    activeUrls.length > 0 ? activeUrls : lines.flatMap(findUrls),
  );
  if (!url) {
    throw new ConnectionUrlError(
      text.includes('://') ? 'unsupportedScheme' : 'notAUrl',
    );
  }
  if (otherUrl) {
    throw new ConnectionUrlError('multipleUrls');
  }
  if (/\$\{\{?\s*[\w.:-]+\s*\}|[/:@]\$[A-Z]+_[A-Z_]+(?:[/:@?]|$)/.test(url)) {
    throw new ConnectionUrlError('unresolvedVariable');
  }
  return url;
}

/** Text such as "100%" is not percent-encoded and stays as it is. */
function decodeComponent(text: string): string {
  return attempt(() => decodeURIComponent(text))[1] ?? text;
}

function splitOnce(text: string, separator: string): [string, string] {
  const [first = '', ...rest] = text.split(separator);
  return [first, rest.join(separator)];
}

/** A URL parser would end an unencoded password at its first "/", "?" or "#", so the user info is split off first. */
function splitUserInfo(text: string): [userInfo: string, location: string] {
  const query = QUERY_START_PATTERN.exec(text);
  const queryOffset = query ? query.index + query[0].length : text.length;
  const separatorOffset = text.lastIndexOf('@', queryOffset);
  const userInfo = text.slice(0, Math.max(0, separatorOffset));
  if (/@[^@]*(?:\s|\?[\w.-]+=)/.test(userInfo)) {
    throw new ConnectionUrlError('ambiguousPassword');
  }
  const [location = ''] = text.slice(separatorOffset + 1).split(/\s|<\//);
  return [userInfo, location];
}

function parseLocation(
  text: string,
): Pick<Connection, 'host' | 'port' | 'database'> {
  const [authority, path] = splitOnce(
    text.replace(/^tcp\((.*?)\)/, '$1').replace(/#.*|["'`”’]?[,;.]?$/, ''),
    '/',
  );
  const [, hostText = '', portText] =
    /^(\[.*\]|[^:]*)(?::([^:]*))?$/.exec(authority) ?? [];
  if (authority.includes(',')) {
    throw new ConnectionUrlError('multipleHosts');
  }
  if (/^(?::\d*)?$|^unix\(/.test(authority)) {
    throw new ConnectionUrlError('missingHost');
  }
  const host = URL.parse(`mysql://${hostText}`)?.hostname;
  if (!host || !/^(?:[\w.-]+|\[.*\])$/.test(host)) {
    throw new ConnectionUrlError('invalidHost');
  }
  const port = portText ? parsePort(portText) : DEFAULT_DATABASE_PORT;
  if (port === null) {
    throw new ConnectionUrlError('invalidPort');
  }
  return {
    host: normalizeHost(host),
    port,
    database: decodeComponent(path.replace(/\/$/, '')) || undefined,
  };
}

/** Folds `ssl-mode`, `ssl_mode` and `sslMode` into one name. Unlike in a web form, "+" and "#" are literal. */
function parseParameters(query: string): Map<string, string> {
  return new Map(
    query.split(/&(?:amp;)?/).map(parameter => {
      const [name, value] = splitOnce(parameter, '=');
      return [name.toLowerCase().replace(/[-_]/g, ''), decodeComponent(value)];
    }),
  );
}

function readTlsSetting(parameters: Map<string, string>): boolean | undefined {
  const isEnabled = (name: string): boolean =>
    !DISABLED_PATTERN.test(parameters.get(name) ?? '');
  const switchName = TLS_SWITCHES.find(name => parameters.has(name));
  if (switchName) {
    return isEnabled(switchName);
  }
  if (parameters.has('ssldisabled')) {
    return !isEnabled('ssldisabled');
  }
  const hasTlsOption = [...parameters.keys()].some(
    name => /ssl|tls/.test(name) && isEnabled(name),
  );
  return hasTlsOption || undefined;
}

/** Reads a URL as a hosting dashboard, a .env file or source code gives it. Throws `ConnectionUrlError`. */
export function parseConnectionUrl(text: string): ConnectionUrlFields {
  const [scheme, rest] = splitOnce(extractUrl(text), '://');
  const [userInfo, locationAndQuery] = splitUserInfo(rest);
  const [username, password] = splitOnce(userInfo, ':').map(decodeComponent);
  const [location, query] = splitOnce(locationAndQuery, '?');
  const parameters = parseParameters(query);
  return {
    engine: /mariadb/i.test(scheme) ? 'mariadb' : 'mysql',
    ...parseLocation(location),
    username:
      username || (parameters.get('user') ?? parameters.get('username') ?? ''),
    password: (password || (parameters.get('password') ?? '')).replace(
      PLACEHOLDER_PATTERN,
      '',
    ),
    useTls: readTlsSetting(parameters),
  };
}
