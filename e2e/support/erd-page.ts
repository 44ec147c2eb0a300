import { range } from 'es-toolkit';
import type { AppPage } from './app-page';
import { test as appTest, expect } from './fixtures';

export const LINKED_TABLES_SCRIPT = `
  CREATE TABLE authors (id INT PRIMARY KEY, name TEXT);
  CREATE TABLE books (id INT PRIMARY KEY, title TEXT, author_id INT NOT NULL,
    FOREIGN KEY (author_id) REFERENCES authors (id));`;

/** Every kind of key, a view and a table with 200 columns. `otherDatabase` has the linked tables. */
export function buildEdgeCaseScript(otherDatabase) {
  return `
    CREATE TABLE teams (id INT PRIMARY KEY, name TEXT, lead_id INT);
    CREATE TABLE staff (id INT PRIMARY KEY, team_id INT NOT NULL, manager_id INT, mentor_id INT,
      FOREIGN KEY (team_id) REFERENCES teams (id),
      FOREIGN KEY (manager_id) REFERENCES staff (id),
      FOREIGN KEY (mentor_id) REFERENCES staff (id));
    ALTER TABLE teams ADD FOREIGN KEY (lead_id) REFERENCES staff (id);
    CREATE TABLE badges (staff_id INT PRIMARY KEY, issued_on DATE,
      FOREIGN KEY (staff_id) REFERENCES staff (id));
    CREATE TABLE shelves (aisle INT, position INT, PRIMARY KEY (aisle, position));
    CREATE TABLE loans_awaiting_a_second_approval (id INT PRIMARY KEY, aisle INT NOT NULL,
      position INT NOT NULL, book_id INT NOT NULL, reminder_sent_to_the_borrower_at TIMESTAMP NULL,
      FOREIGN KEY (aisle, position) REFERENCES shelves (aisle, position),
      FOREIGN KEY (book_id) REFERENCES ${otherDatabase}.books (id));
    CREATE TABLE surveys (id INT PRIMARY KEY, ${range(198).map(
      index => `answer_${index} INT`,
    )},
      staff_id INT NOT NULL, FOREIGN KEY (staff_id) REFERENCES staff (id));
    CREATE VIEW team_names AS SELECT name FROM teams;`;
}

/** Each table after `part_0` references an earlier one. */
export function buildLargeScript(tableCount) {
  return range(tableCount)
    .map(index => {
      const key = `, FOREIGN KEY (parent_id) REFERENCES part_${Math.floor(
        index / 4,
      )} (id)`;
      return `CREATE TABLE part_${index} (id INT PRIMARY KEY, parent_id INT NOT NULL, label TEXT${
        index > 0 ? key : ''
      });`;
    })
    .join('\n');
}

class ErdPage {
  constructor(private readonly app: AppPage) {}

  get canvas() {
    return this.app.page.getByTestId('erd-canvas');
  }

  get boxes() {
    return this.canvas.getByRole('button');
  }

  get zoomButton() {
    return this.app.page.getByRole('button', { name: /reset to 100%$/ });
  }

  get searchField() {
    return this.app.page.getByRole('searchbox', { name: 'Find a table' });
  }

  getBox(title) {
    return this.canvas.getByRole('button', { name: new RegExp(`^${title},`) });
  }

  /** `fields` override the sample connection. */
  async openDiagram(fields = {}) {
    await this.app.openWorkspace('ERD', fields);
    await expect(this.boxes.first()).toBeVisible();
  }

  async relaunchApp() {
    await this.app.page.reload();
    await this.app.openConnection();
    await this.app.openTab('ERD');
  }

  /** Returns a box's position in the diagram, which panning and zooming do not change. */
  getPosition(title) {
    return this.getBox(title).evaluate(box => ({
      x: box.offsetLeft,
      y: box.offsetTop,
    }));
  }

  async getCenter(locator) {
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  }

  /** Whether a relationship's line passes within a pixel of `point`, in page coordinates. */
  isOnLine(point) {
    return this.app.page
      .getByTestId('erd-surface')
      .evaluate((svg, { x, y }) => {
        const { left, top } = svg.getBoundingClientRect();
        return [...svg.querySelectorAll('[data-testid$="lines"]')].some(path =>
          path.isPointInStroke(new DOMPoint(x - left, y - top)),
        );
      }, point);
  }

  /** Sends touch events through the DevTools protocol, because Playwright's touchscreen has one finger. */
  async pinchAt({ x, y }, startSpan, endSpan) {
    const { page } = this.app;
    const session = await page.context().newCDPSession(page);
    for (let span = startSpan; span <= endSpan; span += 20) {
      await session.send('Input.dispatchTouchEvent', {
        type: span === startSpan ? 'touchStart' : 'touchMove',
        touchPoints: [
          { id: 0, x: x - span / 2, y },
          { id: 1, x: x + span / 2, y },
        ],
      });
    }
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
  }

  /** Presses at `start` and moves by `distance`, without releasing. */
  async startDrag(start, distance) {
    const { mouse } = this.app.page;
    await mouse.move(start.x, start.y);
    await mouse.down();
    await mouse.move(start.x + distance.x, start.y + distance.y, { steps: 10 });
  }

  async dragBox(title, distance) {
    await this.startDrag(await this.getCenter(this.getBox(title)), distance);
    await this.app.page.mouse.up();
    await expect(this.getBox(title)).toHaveAttribute('aria-selected', 'true');
    // A box is raised until its dropped position has been applied.
    await expect(this.getBox(title)).toHaveCSS('z-index', '0');
  }

  /** A tablet's search field is always in the sidebar. */
  async openFind() {
    if (await this.app.getButton('Find a table').isVisible()) {
      await this.app.getButton('Find a table').click();
    }
  }

  async findTable(name) {
    await this.openFind();
    await this.searchField.fill(name);
    await this.app.getButton(name).click();
    await expect(this.zoomButton).toHaveText('100%');
    await expect(this.getBox(name)).toBeInViewport({ ratio: 0.99 });
  }

  /** Presses a zoom button once for each of `percents`, and waits for that zoom. */
  async zoomThrough(label, percents) {
    for (const percent of percents) {
      await this.app.getButton(label).click();
      await expect(this.zoomButton).toHaveText(`${percent}%`);
    }
  }
}

export const test = appTest.extend({
  erd: ({ app }, provide) => provide(new ErdPage(app)),
});

export { expect };
