/** Opens each row of the menu on the screen, captures its page and returns. */
export async function visitMenuRows({ phone, captureState }, rowTitlesByStateName) {
  for (const [stateName, rowTitle] of Object.entries(rowTitlesByStateName)) {
    await phone.tapFirst(rowTitle);
    await captureState(stateName);
    await phone.goBack();
  }
}
