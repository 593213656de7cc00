const WIDE = 800;

// A wide window gets the workbench, which shows this same page again in a phone-sized frame.
const page = window.innerWidth >= WIDE ? import('./workbench') : import('./phone');
void page.then(({mount}) => mount(document.getElementById('root')!));
