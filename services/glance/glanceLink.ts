/** Delivers the glance document to the phone's widgets and to the watch. */
export interface GlanceLink {
  /**
   * Resolves once `documentJson` is stored on the phone, and rejects when it could not be.
   * From then on the link itself sends the stored document whenever the watch can receive it.
   */
  publishDocument(documentJson: string): Promise<void>;
}
