import { startSignedIn } from './account';
import type { AppPage } from './app-page';
import { expect, test as appTest } from './fixtures';

/** Questions that the development server's scripted generator answers. */
export const QUESTIONS = {
  topCustomers: 'Top 5 customers by revenue',
  followUp: 'Now only for 2026',
  payments: 'Show payments by method',
  pages: 'Which pages get the most requests?',
  allOrders: 'Show all orders',
  cancelOrders: 'Cancel orders that have been pending for over 30 days',
  dropLog: 'Drop the request log table',
};

/** `QUESTIONS.payments` fails on this schema, which lacks `payments.amount`. */
export const RENAMED_COLUMN_SCRIPT =
  'CREATE TABLE payments (id INT PRIMARY KEY, method TEXT, paid INT); INSERT payments VALUES (1, "card", 12);';

/** Creates 200 views that sort before `payments`, and `payments`. */
export const LARGE_SCHEMA_SCRIPT = [
  ...Array.from(
    { length: 200 },
    (_, index) => `CREATE VIEW archive_${index} AS SELECT 1 AS id;`,
  ),
  'CREATE TABLE payments (id INT PRIMARY KEY, method TEXT, amount INT);',
].join('\n');

class AskPage {
  /** The body of each `POST /ask`, in order. */
  readonly sentBodies = [];

  constructor(private readonly app: AppPage) {
    app.page.on('request', request => {
      if (request.method() === 'POST' && request.url().endsWith('/ask')) {
        this.sentBodies.push(request.postDataJSON());
      }
    });
  }

  get questionField() {
    return this.app.page.getByRole('textbox', { name: 'Question' });
  }

  get sqlField() {
    return this.app.page.getByRole('textbox', { name: 'SQL' });
  }

  get resultTable() {
    return this.app.page.getByRole('table', { name: 'Result' });
  }

  /** Opens the Ask tab, signed in. `fields` override the sample connection. Returns the account. */
  async openSignedIn({
    creditBalance = 3,
    isAiAllowed = true,
    ...fields
  } = {}) {
    const account = await startSignedIn(this.app, {
      creditBalance,
      isAiAllowed,
    });
    await this.app.openWorkspace('Ask', fields);
    return account;
  }

  async sendQuestion(question) {
    await this.questionField.fill(question);
    await this.app.getButton('Ask').click();
  }

  /** Sends `question` and waits for its SQL. */
  async askQuestion(question) {
    const statementCount = await this.app.getButton('Copy SQL').count();
    await this.sendQuestion(question);
    await expect(this.app.getButton('Copy SQL')).toHaveCount(
      statementCount + 1,
    );
  }

  async writeSql(sql) {
    await this.app.getButton('Write SQL').click();
    await this.saveSql(sql);
  }

  async editSql(sql) {
    await this.app.getButton('Edit').last().click();
    await this.saveSql(sql);
  }

  async saveSql(sql) {
    await this.sqlField.fill(sql);
    await this.app.getButton('Done').click();
  }

  async pressRun() {
    await this.app.getButton('Run').last().click();
  }

  async expectBalance(credits) {
    await expect(this.app.getText(credits)).toBeVisible();
  }

  /** Answers the next question with an error that the scripted generator cannot produce. */
  async failNextQuestion(status, code, headers = {}) {
    await this.app.page.route(
      '**/ask',
      route =>
        route.fulfill({ status, headers, json: { code, message: code } }),
      { times: 1 },
    );
  }

  /** Holds the next question until the returned function is called. */
  async delayNextQuestion() {
    let releaseQuestion;
    const released = new Promise(resolve => (releaseQuestion = resolve));
    await this.app.page.route(
      '**/ask',
      route => released.then(() => route.fallback()),
      { times: 1 },
    );
    return releaseQuestion;
  }

  async switchDatabase(name) {
    await this.app.getButton('Harbor Coffee, switch database').click();
    await this.app.getButton(name).click();
  }

  async relaunchApp() {
    await this.app.page.reload();
    await this.app.openConnection();
  }
}

export const test = appTest.extend({
  ask: ({ app }, provide) => provide(new AskPage(app)),
});

export { expect };
