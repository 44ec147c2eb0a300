export const errors = {
  unexpected: {
    title: 'Something went wrong',
    message: 'Try again. If it keeps happening, restart Rowbeam.',
  },

  sshHostNotFound: {
    title: 'SSH server not found',
    message:
      'No server has this name. Check the SSH host, and turn on your VPN if it needs one.',
  },
  sshUnreachable: {
    title: 'Can’t reach the SSH server',
    message:
      'Check the SSH host and port, and that the server accepts connections from this network.',
  },
  sshTimeout: {
    title: 'SSH server timed out',
    message: 'The SSH server didn’t answer. Check the host and port.',
  },
  sshHandshakeFailed: {
    title: 'SSH handshake failed',
    message:
      'The server answered, but a secure session couldn’t be set up. Check that this is its SSH port and that its SSH software is up to date.',
  },
  sshHostKeyUnknown: {
    title: 'Server identity not confirmed',
    message: 'Connect again and confirm the SSH server’s fingerprint.',
  },
  sshHostKeyChanged: {
    title: 'Server identity changed',
    message:
      'The SSH server’s key isn’t the one you trusted, so your password and key weren’t sent. Someone could be intercepting the connection. If its administrator confirms the new fingerprint, reset the host key in the connection’s settings.',
  },
  sshAuthenticationFailed: {
    title: 'SSH authentication failed',
    message:
      'The server did not accept this sign-in. Check the SSH user and the password or key.',
    key: 'The server did not accept this key for “{{user}}”. Check the user, or add the public key to authorized_keys.',
    password:
      'The server did not accept this password for “{{user}}”. Check the user and password, or sign in with a private key.',
  },
  sshCodeRejected: {
    title: 'SSH authentication failed',
    message:
      'The server did not accept the code or answer you entered. Try again with a new code.',
  },
  sshForwardingDisabled: {
    title: 'SSH forwarding is turned off',
    message:
      'You signed in, but the SSH server doesn’t allow a tunnel to this database. Ask its administrator to check AllowTcpForwarding and PermitOpen.',
  },
  sshTargetUnreachable: {
    title: 'SSH server can’t reach the database',
    message:
      'Check the database host and port as the SSH server sees them. If both are on one machine, use 127.0.0.1.',
  },
  sshConnectionLost: {
    title: 'SSH connection lost',
    message:
      'The link to the SSH server dropped. Check your network and connect again.',
  },
  sshCancelled: {
    title: 'SSH sign-in cancelled',
    message: 'The database wasn’t contacted. Connect again when you’re ready.',
  },

  offline: {
    title: 'No network',
    message: 'Join a Wi-Fi or mobile network to reach your database.',
  },
  notConnected: {
    title: 'Not connected',
    message: 'Reconnect to the database, then try again.',
  },
  hostNotFound: {
    title: 'Database host not found',
    message:
      'No server has this name. Check the host, and turn on your VPN or an SSH tunnel if it needs one.',
  },
  unreachable: {
    title: 'Can’t reach the database',
    message:
      'Check the host and port, and that the database is running and accepts connections from this network.',
  },
  connectTimeout: {
    title: 'Connection timed out',
    message:
      'The database didn’t answer within 10 seconds. Check the host and port, and that its firewall allows this network.',
  },
  connectCancelled: {
    title: 'Connection cancelled',
    message: 'Connect again when you’re ready.',
  },
  protocolMismatch: {
    title: 'Not a MySQL or MariaDB server',
    message:
      'Something else answered on this port. Check the port; it’s usually 3306.',
  },
  tlsUnsupported: {
    title: 'The database doesn’t offer TLS',
    message:
      'Your password wasn’t sent. Enable TLS on the server, or turn off Use TLS and connect through SSH.',
  },
  tlsRequired: {
    title: 'The database requires TLS',
    message:
      'This account can only sign in over an encrypted connection. Turn on Use TLS.',
  },
  tlsUnknownIssuer: {
    title: 'Certificate not trusted',
    message:
      'The database’s certificate comes from an unknown issuer, so your password wasn’t sent. Add the issuer’s CA certificate in the connection’s settings.',
  },
  tlsHostNameMismatch: {
    title: 'Certificate is for another host',
    message:
      'The database’s certificate doesn’t name this host, so your password wasn’t sent. Use the host name that is on the certificate.',
  },
  tlsCertificateExpired: {
    title: 'Certificate expired',
    message:
      'The database’s certificate isn’t valid today. Check this device’s date, or ask the administrator to renew it.',
  },
  tlsCertificateChanged: {
    title: 'Certificate changed',
    message:
      'The database’s certificate isn’t the one you trusted, so your password wasn’t sent. Someone could be intercepting the connection. If its administrator confirms the new fingerprint, reset the certificate in the connection’s settings.',
  },
  tlsFailed: {
    title: 'Secure connection failed',
    message:
      'TLS couldn’t be set up. Check the CA certificate, and that the database supports TLS 1.2 or later.',
  },
  accessDenied: {
    title: 'Database login failed',
    message:
      'Check the user and password, and that this account may connect from here.',
  },
  authPluginUnsupported: {
    title: 'Sign-in method not supported',
    message:
      'Use an account with caching_sha2_password, mysql_native_password or ed25519.',
  },
  databaseDenied: {
    title: 'No access to this database',
    message:
      'Check the database’s name, or ask its administrator to give this account access.',
  },
  unknownDatabase: {
    title: 'Database not found',
    message:
      'The server has no database with this name. Check its spelling and capitals, or choose another.',
  },
  connectionLost: {
    title: 'Connection lost',
    message:
      'The link to the database dropped. Check your network and try again.',
  },
  writeOutcomeUnknown: {
    title: 'Outcome unknown',
    message:
      'The connection ended before the database answered, so the change may or may not have been applied. Check the data before you run it again.',
  },
  queryCancelled: {
    title: 'Query cancelled',
    message: 'Nothing was changed. Run it again when you’re ready.',
  },
  statementInterrupted: {
    title: 'Query cancelled',
    message:
      'The database stopped the statement and undid any changes, except in tables without transactions, such as MyISAM.',
  },
  queryTimeout: {
    title: 'Query timed out',
    message:
      'The query was stopped after 60 seconds. Narrow it with a filter, or add an index.',
  },
  resultTooLarge: {
    title: 'Result too large',
    message:
      'This result is over 100 MB. Select fewer rows, or leave out large text and binary columns.',
  },
  writeInRead: {
    title: 'Change blocked',
    message:
      'This statement would change the database, but it was only allowed to read. Nothing was changed.',
  },
  readOnly: {
    title: 'This connection is read-only',
    message:
      'Nothing was changed. To make changes, turn off Read-only in the connection’s settings.',
  },
  serverError: {
    title: 'Database error',
    message: 'The database refused this request.',
  },
  syntaxError: {
    title: 'SQL syntax error',
    message:
      'The database couldn’t read this statement. Check the SQL near the place it names.',
  },
  unknownName: {
    title: 'Table or column not found',
    message:
      'Check the spelling. If the structure has changed, refresh the tables.',
  },
  permissionDenied: {
    title: 'Permission denied',
    message:
      'This account isn’t allowed to do that. Ask the database’s administrator for access.',
  },
  duplicateValue: {
    title: 'Value already exists',
    message:
      'Another row has this value, and it must be unique. Use a different one.',
  },
  rowReferenced: {
    title: 'Other rows depend on this one',
    message: 'Delete or change the rows that refer to it first.',
  },
  referenceMissing: {
    title: 'Referenced row not found',
    message: 'Choose a value that exists in the referenced table.',
  },
  lockConflict: {
    title: 'The data is locked',
    message:
      'Another client is using the same rows or table. Try again in a moment.',
  },
  tooManyConnections: {
    title: 'Too many connections',
    message:
      'The database has no connection to spare. Close other clients or try again later.',
  },

  newerRecord: {
    title: 'Saved by a newer version',
    message: 'Update Rowbeam to open this. It hasn’t been changed.',
  },
  corruptRecord: {
    title: 'Can’t read saved data',
    message:
      'The copy on this device is damaged and has been left as it is. Restart Rowbeam and try again.',
  },

  fingerprintChange: 'Trusted:\n{{trusted}}\n\nReceived:\n{{received}}',
} as const;
