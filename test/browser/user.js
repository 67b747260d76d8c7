// What a person does with the app in a browser.
export function createUser(page) {
  const find = (role, name) =>
    page.getByRole(role, { name, exact: true }).last();
  const press = (name, role = "button") => find(role, name).click();

  async function dragThrough(name, offsets) {
    const control = find("slider", name);
    await control.hover();
    const { x, y, width, height } = await control.boundingBox();
    const [start, ...rest] = offsets(width).map(([dx, dy]) => [
      x + width / 2 + dx,
      y + height / 2 + dy,
    ]);
    await page.mouse.move(...start);
    await page.mouse.down();
    for (const point of rest) await page.mouse.move(...point);
    await page.mouse.up();
  }

  const steps = (pointAt) =>
    Array.from({ length: 21 }, (_, step) => pointAt(step / 20));

  return {
    find,
    press,
    choose: (name) => press(name, "radio"),
    toggle: (name) => press(name, "switch"),
    openTab: (name) => page.getByLabel(`${name} tab`).click(),
    type: (name, text) => find("textbox", name).fill(text),
    sees: (text) =>
      page.getByText(text).filter({ visible: true }).first().waitFor(),

    dragUp: (name, pixels) =>
      dragThrough(name, () => steps((share) => [0, -pixels * share])),
    turn: (name, turns) =>
      dragThrough(name, (width) =>
        steps((share) => {
          const angle = share * turns * 2 * Math.PI;
          return [Math.sin(angle), -Math.cos(angle)].map(
            (part) => part * width * 0.42,
          );
        }),
      ),

    async inSimulator(act) {
      await press("Open simulator");
      const result = await act();
      await press("Close Simulator");
      return result;
    },
  };
}
