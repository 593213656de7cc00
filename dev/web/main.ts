const WIDE = 800;

// A phone has its fonts from the start. A browser would fetch them at the first text, and lay it out twice.
document.fonts.forEach(font => font.load());

// A wide window gets the workbench, which shows this same page again in a phone-sized frame.
const page = window.innerWidth >= WIDE ? import('./workbench') : import('./phone');
void page.then(({mount}) => mount(document.getElementById('root')!));
