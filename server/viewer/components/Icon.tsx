/** `icon` is a data URL from `ionicons/icons`. It is inlined, so that it takes the text's colour. */
export function Icon({ icon }: { icon: string }) {
  const svg = icon.slice(icon.indexOf('<svg'));
  return <span class="icon" aria-hidden="true" dangerouslySetInnerHTML={{ __html: svg }} />;
}
