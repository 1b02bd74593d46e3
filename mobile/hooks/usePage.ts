export function usePage(): void {
  // Only a browser has a page to set up. The phone build embeds the font.
}
