<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <title>Five words that escaped from the print shop</title>
    </head>
    <body
        style="
            margin: 0;
            font:
                17px/1.6 Georgia,
                serif;
        "
    >
        <div class="preheader" style="display: none; max-height: 0; overflow: hidden">
            You have been speaking printer all your life.
        </div>
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0" bgcolor="#f0eadb">
            <tr>
                <td align="center">
                    <table role="presentation" width="600" cellspacing="0" bgcolor="#ffffff">
                        <tr>
                            <td align="center" style="padding: 12px; font-size: 12px">
                                <a href="https://loose-type.example.org/112">View in browser</a>
                            </td>
                        </tr>
                        <tr>
                            <td style="padding: 0 32px">
                                <h1 style="line-height: 1.2">
                                    Five words that escaped from the print shop
                                </h1>
                            </td>
                        </tr>
                        <tr>
                            <td>
                                <img
                                    src="cid:lead@loose-type.example.org"
                                    width="600"
                                    height="400"
                                    alt="A hand printing press beneath sheets hung up to dry"
                                />
                            </td>
                        </tr>
                        <tr>
                            <td style="padding: 8px 32px">
                                <p>Good morning.</p>
                                <p>
                                    I spent Saturday in a friend’s shed, setting a wedding
                                    invitation in metal type, one backwards letter at a time. It
                                    took four hours and I misspelled the groom. But I came away
                                    delighted, because everything I picked up in that shed turned
                                    out to be a word I already knew. When a trade dies back, its
                                    vocabulary often gets over the wall and goes on living wild.
                                    Here are five that did.
                                </p>
                            </td>
                        </tr>
                        <tr>
                            <td style="padding: 8px 32px">
                                <h2 style="color: #9a3412">Upper case</h2>
                                <p>
                                    A case was a shallow wooden tray, divided into compartments, and
                                    a compositor worked with two of them propped on a frame. The
                                    small letters, being needed most, went in the nearer one. The
                                    capitals went in the one above. That is all. Every time a
                                    website demands an upper-case character, it is telling you which
                                    tray to reach for.
                                </p>
                            </td>
                        </tr>
                        <tr>
                            <td style="padding: 8px 32px">
                                <h2 style="color: #9a3412">Stereotype</h2>
                                <p>
                                    Type was expensive, and you could not leave it locked up in one
                                    book in the hope of a reprint. So printers took a mould of the
                                    finished page and cast it as a single solid plate. The plate
                                    would turn out the same impression for ever, and it was very
                                    difficult to correct. You can see how the word found other work.
                                </p>
                            </td>
                        </tr>
                        <tr>
                            <td style="padding: 8px 32px">
                                <h2 style="color: #9a3412">Cliché</h2>
                                <p>
                                    This is the French printers’ name for much the same object. It
                                    is often said to imitate the wet click of the mould striking
                                    molten metal. I cannot swear to that, but I have decided to
                                    believe it, and I now hear the noise whenever somebody says “at
                                    the end of the day.”
                                </p>
                            </td>
                        </tr>
                        <tr>
                            <td style="padding: 8px 32px">
                                <h2 style="color: #9a3412">Leading</h2>
                                <p>
                                    To open up the space between lines, you slid in thin strips of
                                    lead, which is why the word rhymes with <em>wedding</em>. I had
                                    known this for years without considering that the white parts of
                                    a page once had to be built, and weighed nearly as much as the
                                    black. Poetry must have been murder to carry.
                                </p>
                            </td>
                        </tr>
                        <tr>
                            <td style="padding: 8px 32px">
                                <h2 style="color: #9a3412">Font</h2>
                                <p>
                                    From the French for melting or casting, and so a cousin of
                                    <em>foundry</em> and, pleasingly, of <em>fondue</em>. A font was
                                    one batch of one design in one size, and it came with a fixed
                                    number of each letter. It was possible to run out of <em>e</em>.
                                    My friend has only three capital Ws, and turns down a good deal
                                    of work from Wales.
                                </p>
                            </td>
                        </tr>
                        <tr>
                            <td style="padding: 8px 32px">
                                <h2 style="color: #9a3412">Over to you</h2>
                                <p>
                                    What has escaped from your trade? Sailors need not apply, as you
                                    have had more than your share. Reply to this letter and I will
                                    print the best next week.
                                </p>
                                <p>Yours to the last full stop,<br />Barnaby</p>
                            </td>
                        </tr>
                        <tr>
                            <td
                                class="footer"
                                align="center"
                                style="padding: 24px; font-size: 12px"
                            >
                                You are receiving this because you subscribed to Loose Type.
                                <a href="https://loose-type.example.org/unsubscribe">Unsubscribe</a>
                            </td>
                        </tr>
                    </table>
                </td>
            </tr>
        </table>
    </body>
</html>
