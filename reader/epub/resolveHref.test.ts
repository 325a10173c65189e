import { resolveHref } from './resolveHref';

it.each([
    ['two.xhtml#note', 'book/text/one.xhtml', 'book/text/two.xhtml', 'note'],
    ['../images/a%20map.png', 'book/text/one.xhtml', 'book/images/a map.png', ''],
    ['#脚注', 'book/第1章 100%.xhtml', 'book/第1章 100%.xhtml', '脚注'],
])('resolves %s in %s', (href, basePath, path, fragment) => {
    expect(resolveHref(href, basePath)).toEqual({ path, fragment });
});
