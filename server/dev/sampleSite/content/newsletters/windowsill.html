<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <title>Your plant is not dying, it is waiting</title>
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
            Put down the watering can and step away.
        </div>
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0" bgcolor="#f0eadb">
            <tr>
                <td align="center">
                    <table role="presentation" width="600" cellspacing="0" bgcolor="#ffffff">
                        <tr>
                            <td align="center" style="padding: 12px; font-size: 12px">
                                <a href="https://windowsill.example.org/64">View in browser</a>
                            </td>
                        </tr>
                        <tr>
                            <td style="padding: 0 32px">
                                <h1 style="line-height: 1.2">
                                    Your plant is not dying, it is waiting
                                </h1>
                            </td>
                        </tr>
                        <tr>
                            <td>
                                <img
                                    src="cid:lead@windowsill.example.org"
                                    width="600"
                                    height="400"
                                    alt="Three potted plants on a sunny windowsill"
                                />
                            </td>
                        </tr>
                        <tr>
                            <td style="padding: 8px 32px">
                                <p>Dear all,</p>
                                <p>
                                    Eleven of you wrote this week to say that a plant has stopped
                                    doing anything, and to ask what you should give it. I have
                                    looked at all the photographs. In ten cases the answer is
                                    privacy. (Douglas, yours is made of plastic. I am so sorry. Ask
                                    whoever gave it to you.)
                                </p>
                            </td>
                        </tr>
                        <tr>
                            <td style="padding: 8px 32px">
                                <h2 style="color: #4f6347">The case for neglect</h2>
                                <p>
                                    A plant lives on light, and everything else is only cutlery.
                                    When the days are dull, or when it has just been moved, it has
                                    less to live on, and it does the sensible thing and slows down.
                                    It drops a leaf or two that it can no longer afford. It drinks
                                    very little. To a loving owner this looks like a cry for help,
                                    and so out comes the can.
                                </p>
                                <p>
                                    But roots need air as much as water, and in a pot that never
                                    dries they quietly drown. The cruel part is that a drowning
                                    plant wilts, exactly like a thirsty one, and gets watered again.
                                    Far more houseplants are killed by attention than by the lack of
                                    it.
                                </p>
                                <p>
                                    So learn to lift the pot. Do it just after watering, and again a
                                    week later. Your arm will know the difference long before your
                                    eye does. When it feels like an empty box, take it to the sink,
                                    soak it properly, let it drain, and go away again.
                                </p>
                            </td>
                        </tr>
                        <tr>
                            <td style="padding: 8px 32px">
                                <h2 style="color: #4f6347">Three small jobs</h2>
                                <ul>
                                    <li>
                                        <strong>Wash the window.</strong> It is the cheapest plant
                                        food there is.
                                    </li>
                                    <li>
                                        <strong>Dust the leaves</strong> with a damp cloth,
                                        supporting each from below as if taking its pulse.
                                    </li>
                                    <li>
                                        <strong>Give every pot a quarter turn,</strong> so that
                                        nobody grows up lopsided.
                                    </li>
                                </ul>
                            </td>
                        </tr>
                        <tr>
                            <td style="padding: 8px 32px">
                                <h2 style="color: #4f6347">From the postbag</h2>
                                <p>
                                    <em
                                        >Why does supermarket basil always die on me within a
                                        fortnight?</em
                                    >
                                    asks Ines, on the fourth floor.
                                </p>
                                <p>
                                    Because it is not a plant, Ines, it is a crowd. There are about
                                    twenty seedlings in that pot, sown thickly to look handsome for
                                    a week, and they are all standing on one another’s feet. Tip it
                                    out, pull the clump gently into four, and give each quarter a
                                    pot of its own and your brightest sill. They will sulk for three
                                    days. After that, always pick from the top, just above a pair of
                                    leaves, and two shoots will come where there was one.
                                </p>
                                <p>
                                    Next time: how to take a cutting from a friend’s geranium, and
                                    whether to tell them.
                                </p>
                                <p>Keep your saucers dry,<br />Hattie</p>
                            </td>
                        </tr>
                        <tr>
                            <td
                                class="footer"
                                align="center"
                                style="padding: 24px; font-size: 12px"
                            >
                                You are receiving this because you subscribed to The Windowsill.
                                <a href="https://windowsill.example.org/unsubscribe">Unsubscribe</a>
                            </td>
                        </tr>
                    </table>
                </td>
            </tr>
        </table>
    </body>
</html>
