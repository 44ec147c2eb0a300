/** The loopback ports of `npm run dev`. They are fixed, so saved connections stay valid. */
export const DEV_PORTS = {
  api: 5055,
  database: 13306,
  metro: 8081,
  preview: 5173,
  ssh: 12222,
};

/** Another port is another origin, which gives `--empty` its own browser storage. */
export const EMPTY_PREVIEW_PORT = 5174;
