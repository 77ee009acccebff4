import {expect, type Locator, type Page} from '@playwright/test';
import {type Side, sideSchema} from '@wristpoint/domain';

const SWIPE_OFFSETS_PX = {left: -100, right: 100};

/** Operates the watch stand-in of the preview page. */
export class Watch {
  readonly screen: Locator;
  /** The line between the halves of the scoreboard. */
  readonly banner: Locator;

  constructor(private readonly page: Page) {
    this.screen = page.getByRole('region', {name: 'Watch screen'});
    this.banner = this.screen.getByRole('status');
  }

  /** Its accessible name is the side's score: "Me: points 30, games 2, sets 1". */
  getHalf(side: Side): Locator {
    return this.screen.locator(`[data-side="${side}"]`);
  }

  /** Taps, in order, the row or button that has each visible text in `labels`. */
  async tapRows(...labels: string[]) {
    for (const label of labels) {
      const text = this.page.getByText(label, {exact: true});
      await this.screen.locator('button').filter({has: text}).click();
    }
  }

  /** Starts from the name picker, in English. */
  async typeName(name: string) {
    await this.tapRows('Type a name');
    await this.screen.getByRole('textbox').fill(name);
    await this.tapRows('Done');
  }

  /** Each tap waits for the input debounce, during which the halves are disabled. */
  async tapPoints(pointWinners: string) {
    for (const character of pointWinners) {
      await this.getHalf(sideSchema.parse(character)).click();
    }
  }

  /** Holds the scoreboard until the score changes. */
  async holdScreen() {
    const textBefore = await this.screen.innerText();
    await this.getHalf('A').hover();
    await this.page.mouse.down();
    await expect(this.screen).not.toHaveText(textBefore, {useInnerText: true});
    await this.page.mouse.up();
  }

  async swipeScreen(direction: 'left' | 'right') {
    const {mouse} = this.page;
    await this.screen.hover();
    const {x, y, width, height} = await this.screen.boundingBox();
    // Sent together, because a delay between the two events would be a long press.
    await Promise.all([
      mouse.down(),
      mouse.move(x + width / 2 + SWIPE_OFFSETS_PX[direction], y + height / 2),
    ]);
    await mouse.up();
  }
}
