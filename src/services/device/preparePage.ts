/** An installed app starts offline and runs once; only a web page has to arrange for that. */
export const preparePage = (): void => undefined;
