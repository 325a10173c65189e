export function createElement<Tag extends keyof HTMLElementTagNameMap>(
    tag: Tag,
    attributes: Record<string, string> = {},
    ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
    const element = document.createElement(tag);
    for (const [name, value] of Object.entries(attributes)) element.setAttribute(name, value);
    element.append(...children);
    return element;
}

export function createButton(
    attributes: Record<string, string>,
    onClick: () => void,
    text = '',
): HTMLButtonElement {
    const button = createElement('button', { type: 'button', ...attributes }, text);
    button.addEventListener('click', onClick);
    return button;
}

export function hasSelection(): boolean {
    return document.getSelection()?.isCollapsed === false;
}
