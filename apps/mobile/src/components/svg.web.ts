// The browser's own elements: the library's wrappers take several times as long to draw.
export const Svg = 'svg';
export const Path = 'path';
