declare module 'saxen' {
  export class Parser {
    on(
      event: 'openTag',
      listener: (name: string, getAttributes: () => Record<string, string>) => void,
    ): this;
    on(event: 'closeTag' | 'text' | 'cdata', listener: (value: string) => void): this;
    /** Throws if the XML is malformed. */
    write(xml: string): this;
    /** Throws if the XML is incomplete. */
    end(): void;
  }
}
