from email.message import EmailMessage

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dev.sample_files import build_png
from margent.newsletters.layout import clean_email_html
from margent.newsletters.message import identify_message, parse_message

RAW_MESSAGE = (
    b"From: =?utf-8?Q?Caf=C3=A9=2C_Weekly?= <Letters@Example.com>\r\n"
    b"Subject: =?utf-8?Q?Gr=C3=BC=C3=9Fe?=\r\n aus Wien\r\n"
    b"Content-Type: text/plain; charset=iso-8859-1\r\n"
    b"Content-Transfer-Encoding: quoted-printable\r\n\r\n"
    b"Best=E4tigen: https://example.com/confirm?a=3D1&b=3D2.\r\n"
)


def test_decodes_the_subject_and_the_sender():
    content = parse_message(RAW_MESSAGE)
    assert (content.title, content.author) == ("Grüße aus Wien", "Café, Weekly")


def test_decodes_a_header_in_raw_utf_8():
    assert parse_message("Subject: Grüße 💕\r\n\r\nText".encode()).title == "Grüße 💕"


def test_a_link_in_a_text_only_message_is_usable():
    assert (
        'Bestätigen: <a href="https://example.com/confirm?a=1&amp;b=2">'
        in parse_message(RAW_MESSAGE).html
    )


def test_the_sender_is_the_lowercase_from_address():
    assert (
        identify_message(RAW_MESSAGE, "bounce@example.org").sender_address == "letters@example.com"
    )


def test_messages_without_an_id_differ_by_their_body():
    assert (
        identify_message(RAW_MESSAGE, "").hash != identify_message(RAW_MESSAGE + b"P.S.", "").hash
    )


def test_prefers_the_html_part_and_embeds_its_attached_image():
    message = EmailMessage()
    message.set_content("Plain")
    message.add_alternative('<img src="cid:pond">', subtype="html")
    message.get_body(["html"]).add_related(build_png(), "image", "png", cid="<pond>")
    assert parse_message(bytes(message)).html.startswith('<img src="data:image/png;base64,')


@given(
    st.integers(0, len(RAW_MESSAGE)),
    st.binary(max_size=8) | st.text('<>@:;,"*=?[(', max_size=4).map(str.encode),
)
def test_a_damaged_message_still_gives_storable_text(index, insertion):
    raw_message = RAW_MESSAGE[:index] + insertion + RAW_MESSAGE[index:]
    text = identify_message(raw_message, "").sender_address + parse_message(raw_message).title
    assert b"\x00" not in text.encode()


def test_layout_tables_become_paragraphs():
    inner_table = "<table><tr><td>First</td></tr><tr><td>Second</td></tr></table>"
    html = f"<center><table><tr><td>{inner_table}</td></tr></table></center>"
    assert clean_email_html(html) == "<p>First</p><p>Second</p>"


def test_a_data_table_stays_a_table():
    html = "<table><tr><th>Item</th><th>Cost</th></tr><tr><td>Nails</td><td>3.90</td></tr></table>"
    assert clean_email_html(html) == html


def test_a_confirmation_button_stays_a_link():
    link = '<a href="https://example.com/confirm">Confirm</a>'
    assert clean_email_html(f"<table><tr><td>{link}</td></tr></table>") == f"<p>{link}</p>"


@pytest.mark.parametrize(
    "html",
    [
        '<img src="https://example.com/a.gif" width="1" height="1">',
        '<img src="https://example.com/a.gif" style="height: 1px !important">',
        '<img src="https://example.com/track/open.php?id=1">',
        '<div style="display: none">Preview text</div>',
    ],
)
def test_removes_trackers_and_hidden_text(html):
    assert clean_email_html(html) == ""


def test_removes_an_anonymous_image_after_all_the_text():
    assert (
        clean_email_html('<p>Text</p><img src="https://example.com/a1b2" alt="">') == "<p>Text</p>"
    )


def test_an_icon_becomes_its_label():
    assert clean_email_html('<img src="a.png" width="24" alt="Website">').strip() == "Website"
